import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  getMaxExamScore,
  getPassingScore,
  PASS_PERCENT,
} from '../../domain/mockExam';
import type {Session} from '../../domain/session';
import {createStylesHook} from '../../theme/styles';
import {AppText} from '../AppText';
import {ProgressBar} from '../ProgressBar';

interface ExamScoreProps {
  readonly session: Session;
}

/** A mock's points against the pass line. */
export function ExamScore({
  session: {score, level},
}: ExamScoreProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const maxScore = getMaxExamScore(level);
  const passingScore = getPassingScore(level);
  const hasPassed = score >= passingScore;
  const tone = hasPassed ? 'success' : 'warning';
  return (
    <View style={styles.container}>
      <AppText testID="exam-score" size="figure" isBold isCentered>
        {t('common.examScore', {score, maxScore})}
      </AppText>
      <AppText testID="exam-verdict" color={tone} isBold isCentered>
        {hasPassed
          ? t('summary.passed')
          : t('summary.pointsToPass', {points: passingScore - score})}
      </AppText>
      <View>
        <ProgressBar fraction={score / maxScore} tone={tone} />
        <View style={styles.passLine} />
      </View>
      <AppText
        size="caption"
        color="secondary"
        maxFontSizeMultiplier={1.15}
        style={styles.passLabel}>
        {t('summary.passLine', {percent: PASS_PERCENT, points: passingScore})}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {gap: 6},
  passLine: {
    position: 'absolute',
    left: `${PASS_PERCENT}%`,
    top: -4,
    bottom: -4,
    width: 2,
    backgroundColor: palette.text,
  },
  // Centers the label under the pass line.
  passLabel: {marginLeft: `${2 * PASS_PERCENT - 100}%`, textAlign: 'center'},
}));
