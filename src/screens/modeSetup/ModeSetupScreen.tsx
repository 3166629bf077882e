import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {FigureRow} from '../../components/FigureRow';
import {LevelToggle} from '../../components/LevelToggle';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScrollPage} from '../../components/ScrollPage';
import {SectionCard} from '../../components/SectionCard';
import {useSessionStarter} from '../../components/session/useSessionStarter';
import {StackScreen} from '../../components/StackScreen';
import {SwitchRow} from '../../components/SwitchRow';
import {useSelectionContext, useTopics} from '../../context/contentHooks';
import {
  matchesLevel,
  SINGLE_LEVELS,
  type LevelFilter,
} from '../../domain/content';
import {MODE_RULES} from '../../domain/modes';
import type {RootScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {selectSettings} from '../../store/selectors';
import {RulesCard} from './RulesCard';
import {SELECTION_SUMMARIZERS} from './selectionSummaries';
import {TopicFilterCard} from './TopicFilterCard';

export function ModeSetupScreen({
  route,
}: RootScreenProps<'ModeSetup'>): ReactElement {
  const {mode} = route.params;
  const rules = MODE_RULES[mode];
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {requestSession, confirmationDialog} = useSessionStarter();
  const settings = useAppSelector(selectSettings);

  const [chosenLevel, setChosenLevel] = useState<LevelFilter>('3');
  const needsLevel = settings.level === 'both' && !rules.allowsBothLevels;
  const level = needsLevel ? chosenLevel : settings.level;

  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const topics = useTopics().filter(topic => matchesLevel(topic.level, level));
  const topicIds = topics
    .map(({id}) => id)
    .filter(id => !excludedIds.includes(id));
  const topicFilter = excludedIds.length === 0 ? [] : topicIds;

  const context = useSelectionContext(level, topicFilter);
  const summary = SELECTION_SUMMARIZERS[mode]?.(t, context);
  // The size of a selection does not depend on the random source.
  const {length: count} =
    topicIds.length === 0
      ? []
      : rules.selectQuestions(context, rules.getQuestionLimit(level), () => 0);
  const emptyMessage =
    topicIds.length === 0 ? t('setup.noTopics') : summary?.emptyMessage;

  return (
    <StackScreen title={t(`common.modes.${mode}`)}>
      <ScrollPage>
        {needsLevel && (
          <LevelToggle
            testIdPrefix="setup-level"
            levels={SINGLE_LEVELS}
            selectedValue={level}
            onSelect={setChosenLevel}
          />
        )}
        {summary && (
          <SectionCard>
            <FigureRow figures={summary.figures} />
          </SectionCard>
        )}
        <RulesCard mode={mode} level={level} />
        {rules.amountInput === 'preference' && (
          <SectionCard isList>
            <SwitchRow
              isLast
              testID="keypad-option"
              icon="calculator"
              title={t('setup.keypad')}
              subtitle={t('setup.keypadDetail')}
              isOn={settings.usesKeypad}
              onChange={usesKeypad => dispatch(updateSettings({usesKeypad}))}
            />
          </SectionCard>
        )}
        {rules.hasTopicFilter && (
          <TopicFilterCard
            topics={topics}
            excludedIds={excludedIds}
            onChange={setExcludedIds}
          />
        )}
      </ScrollPage>
      <ScreenFooter>
        <AppText testID="planned-count" aria-live="polite" isCentered>
          {count === 0 ? emptyMessage : t('setup.plannedCount', {count})}
        </AppText>
        <AppButton
          testID="start-session"
          title={t('setup.start')}
          disabled={count === 0}
          onPress={() => requestSession({mode, level, topicFilter})}
        />
      </ScreenFooter>
      {confirmationDialog}
    </StackScreen>
  );
}
