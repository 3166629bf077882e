import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {PopIn} from '../../components/PopIn';
import {Row} from '../../components/Row';
import {
  calculateBasePoints,
  calculateMultiplierTenths,
  toRemainingSeconds,
} from '../../domain/scoring';
import {countCombo, type SessionRun} from '../../domain/session';
import {getRemainingMs} from '../../domain/sessionEngine';

interface PointsRowProps {
  readonly run: SessionRun;
}

/** What the run's last answer earned, with the arithmetic behind it. */
export function PointsRow({run}: PointsRowProps): ReactElement {
  const {t} = useTranslation();
  const position = run.attempts.length - 1;
  const points = run.attempts[position]?.pointsEarned ?? 0;
  const combo = countCombo(run.attempts);
  const comboColor = combo > 0 ? 'warning' : 'secondary';
  const seconds = toRemainingSeconds(getRemainingMs({...run, position}));
  return (
    <Row isJustified>
      <View style={styles.points}>
        <AppText testID="points-earned" size="title" isBold>
          +{t('common.points', {points})}
        </AppText>
        {points > 0 && (
          <AppText testID="points-formula" size="caption">
            {t('feedback.pointsFormula', {
              seconds,
              basePoints: calculateBasePoints(seconds),
              multiplier: (calculateMultiplierTenths(combo) / 10).toFixed(1),
            })}
          </AppText>
        )}
      </View>
      <PopIn>
        <Row>
          <Icon name="fire" color={comboColor} />
          <AppText
            testID="feedback-combo"
            size="title"
            color={comboColor}
            maxFontSizeMultiplier={1.1}
            isBold>
            {t('common.combo', {combo})}
          </AppText>
        </Row>
      </PopIn>
    </Row>
  );
}

const styles = StyleSheet.create({points: {flexShrink: 1}});
