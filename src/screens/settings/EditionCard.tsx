import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {resolveEdition} from '../../domain/examDate';
import {EDITION_PREFERENCES} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {updateSettings} from '../../store/learnerThunks';
import {selectSettings, selectToday} from '../../store/selectors';
import {useExamDateText} from './useExamDateText';

export function EditionCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const date = useExamDateText();
  const autoEdition = resolveEdition({...settings, edition: 'auto'}, today);
  const autoDetail = t(
    `settings.edition.${date === null ? 'autoByToday' : 'autoByExamDate'}`,
    {date, edition: t(`settings.edition.names.${autoEdition}`)},
  );
  return (
    <SectionCard isList title={t('settings.edition.title')}>
      <View role="radiogroup" aria-label={t('settings.edition.title')}>
        {EDITION_PREFERENCES.map(edition => {
          const isSelected = edition === settings.edition;
          return (
            <ListRow
              key={edition}
              testID={`edition-${edition}`}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              iconColor={isSelected ? 'primary' : 'secondary'}
              title={t(`settings.edition.names.${edition}`)}
              subtitle={edition === 'auto' ? autoDetail : undefined}
              accessory={null}
              onPress={() => dispatch(updateSettings({edition}))}
            />
          );
        })}
      </View>
      <AppText size="caption" color="secondary" style={styles.footnote}>
        {t('settings.edition.changes')}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({footnote: {paddingVertical: 10}});
