import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import type {Operator} from '../../../domain/calculator';
import {useAppDispatch} from '../../../store/hooks';
import {
  confirmKeypad,
  pressKey,
  type KeypadInput,
} from '../../../store/keypadThunks';
import {CONTROL_RADIUS} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {CARD_GAP} from '../drillLayout';
import {KeypadDisplay} from './KeypadDisplay';

const TEXT_COLORS = {
  digit: 'default',
  command: 'primary',
  confirm: 'onFill',
} as const;

interface KeyDefinition {
  readonly name: string;
  readonly variant: keyof typeof TEXT_COLORS;
  /** Absent on the backspace key, which shows an icon. */
  readonly text?: string;
  readonly label?: string;
  /** Absent on the key that confirms the input. */
  readonly input?: KeypadInput;
}

function defineDigits(...digitGroups: string[]): KeyDefinition[] {
  return digitGroups.map(digits => ({
    name: digits,
    variant: 'digit',
    text: digits,
    input: {type: 'digits', digits},
  }));
}

function defineKeyRows(t: TFunction): KeyDefinition[][] {
  const defineOperator = (name: string, operator: Operator): KeyDefinition => ({
    name,
    variant: 'command',
    text: operator,
    label: t(`drill.keypad.operators.${operator}`),
    input: {type: 'operator', operator},
  });
  const defineCommand = (
    type: 'backspace' | 'clear' | 'difference',
    text?: string,
  ): KeyDefinition => ({
    name: type,
    variant: 'command',
    text,
    label: t(`drill.keypad.${type}`),
    input: {type},
  });
  return [
    [
      ...defineDigits('7', '8', '9'),
      defineOperator('divide', '÷'),
      defineCommand('backspace'),
    ],
    [
      ...defineDigits('4', '5', '6'),
      defineOperator('multiply', '×'),
      defineCommand('clear', 'C'),
    ],
    [
      ...defineDigits('1', '2', '3'),
      defineOperator('subtract', '−'),
      defineCommand('difference', t('drill.difference')),
    ],
    [
      ...defineDigits('0', '00', '000'),
      defineOperator('add', '+'),
      {name: 'confirm', variant: 'confirm', text: t('drill.keypad.confirm')},
    ],
  ];
}

export function Keypad(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  return (
    <View testID="keypad" style={styles.keypad}>
      <KeypadDisplay />
      {defineKeyRows(t).map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(({name, variant, text, label, input}) => (
            <Touchable
              key={name}
              testID={`keypad-${name}`}
              aria-label={label}
              style={[styles.key, styles[variant]]}
              onPress={() =>
                dispatch(input ? pressKey(input) : confirmKeypad())
              }>
              {text === undefined ? (
                <Icon name="backspace-outline" size={22} />
              ) : (
                <AppText
                  size={
                    variant === 'digit' || text.length === 1 ? 'title' : 'body'
                  }
                  color={TEXT_COLORS[variant]}
                  isBold
                  maxFontSizeMultiplier={1.2}>
                  {text}
                </AppText>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  keypad: {gap: CARD_GAP},
  row: {flexDirection: 'row', gap: CARD_GAP},
  key: {flex: 1, alignItems: 'center', borderRadius: CONTROL_RADIUS},
  digit: {boxShadow: `inset 0 0 0 1px ${palette.outline}`},
  command: {backgroundColor: palette.primary.tint},
  confirm: {backgroundColor: palette.primaryFill},
}));
