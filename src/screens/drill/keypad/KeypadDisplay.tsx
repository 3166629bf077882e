import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Row';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {evaluateExpression} from '../../../domain/calculator';
import {useAppSelector} from '../../../store/hooks';
import {selectDraft} from '../../../store/selectors';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {formatExpression, formatNumber} from '../../../utils/format';

export function KeypadDisplay(): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const keypad = useAppSelector(state => state.board.keypad);
  const draft = useAppSelector(selectDraft);
  const errorMessage = keypad?.error
    ? t(`drill.keypad.errors.${keypad.error}`)
    : '';
  useAnnouncement(errorMessage);
  if (!keypad) {
    return null;
  }
  const {slot, expression} = keypad;
  const evaluation = evaluateExpression(expression);
  return (
    <View
      aria-live="polite"
      // View flattening would move the text out of the live region.
      collapsable={false}
      style={[styles.display, keypad.error && styles.invalid]}>
      {keypad.error ? (
        <AppText testID="keypad-error" size="caption" color="error" isBold>
          {errorMessage}
        </AppText>
      ) : (
        <Row isJustified>
          <AppText size="caption" color="secondary" style={styles.target}>
            {t('drill.keypad.target', {
              side: t(`common.sides.${slot.side}`),
              number: slot.index + 1,
              account: draft[slot.side][slot.index]?.account ?? '',
            })}
          </AppText>
          {'amount' in evaluation &&
            String(evaluation.amount) !== expression && (
              <AppText
                testID="keypad-result"
                size="caption"
                color="primary"
                isBold>
                = {formatNumber(evaluation.amount)}
              </AppText>
            )}
        </Row>
      )}
      <AppText
        testID="keypad-display"
        size="title"
        isBold
        style={styles.expression}>
        {formatExpression(expression)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  display: {
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.background,
  },
  target: {flexShrink: 1},
  invalid: {backgroundColor: palette.error.tint},
  expression: {textAlign: 'right'},
}));
