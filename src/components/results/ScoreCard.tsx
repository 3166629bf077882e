import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MODE_RULES} from '../../domain/modes';
import type {SessionRecord} from '../../domain/session';
import {calculateAccuracy} from '../../domain/stats';
import {createStylesHook} from '../../theme/styles';
import {formatDuration, formatNumber, formatPercent} from '../../utils/format';
import {AppText} from '../AppText';
import {FigureRow} from '../FigureRow';
import {Icon} from '../Icon';
import {MODE_ICONS} from '../modeIcons';
import {PopIn} from '../PopIn';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';
import {Tag} from '../Tag';
import {ExamScore} from './ExamScore';
import {getSessionTitle} from './sessionTitle';

interface ScoreCardProps {
  readonly record: SessionRecord;
  readonly isNewBest: boolean;
}

export function ScoreCard({
  record: {session, attempts},
  isNewBest,
}: ScoreCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {correctCount, totalCount} = session;
  const scoringKind = MODE_RULES[session.mode].scoring?.kind;
  const accuracy = calculateAccuracy({
    attempts: totalCount,
    correct: correctCount,
  });
  const isPerfect = session.state === 'completed' && accuracy === 1;
  const totalMs = attempts.reduce((sum, {timeTakenMs}) => sum + timeTakenMs, 0);
  return (
    <SectionCard
      icon={MODE_ICONS[session.mode]}
      title={getSessionTitle(t, session)}
      accessory={
        session.state === 'abandoned' && (
          <Tag tone="warning" label={t('summary.abandoned')} />
        )
      }>
      {(isNewBest || isPerfect) && (
        <PopIn>
          <Row testID={isNewBest ? 'new-best' : undefined} style={styles.award}>
            <Icon name="trophy" color="warning" />
            <AppText size="large" color="warning" isBold>
              {t(isNewBest ? 'summary.newBest' : 'summary.perfect')}
            </AppText>
          </Row>
        </PopIn>
      )}
      {scoringKind === 'exam' && <ExamScore session={session} />}
      {scoringKind === 'combo' && (
        <FigureRow
          figures={[
            {
              label: t('summary.score'),
              value: formatNumber(session.score),
              testID: 'summary-score',
            },
            {label: t('summary.maxCombo'), value: String(session.maxCombo)},
          ]}
        />
      )}
      {scoringKind && <View style={styles.divider} />}
      <FigureRow
        figures={[
          {
            label: t('summary.correctCount'),
            value: `${correctCount} / ${totalCount}`,
            testID: 'summary-correct-count',
          },
          {label: t('common.accuracy'), value: formatPercent(accuracy)},
          {
            label: t('summary.totalTime'),
            value: formatDuration(totalMs / 1000),
          },
        ]}
      />
    </SectionCard>
  );
}

const useStyles = createStylesHook(palette => ({
  award: {
    alignSelf: 'center',
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: 18,
    backgroundColor: palette.warning.tint,
  },
  divider: {height: 1, backgroundColor: palette.border},
}));
