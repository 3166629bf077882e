import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS} from '../theme/metrics';
import {createStylesHook, getSurfaceStyle} from '../theme/styles';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly selectedValue: Value;
  readonly getTitle: (value: Value) => string;
  readonly onSelect: (value: Value) => void;
  /** Each segment's test id is `<testIdPrefix>-<value>`. */
  readonly testIdPrefix: string;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getTitle,
  onSelect,
  testIdPrefix,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            testID={`${testIdPrefix}-${value}`}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onSelect(value)}>
            <AppText
              isBold
              isCentered
              color={isSelected ? 'onFill' : 'default'}>
              {getTitle(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  control: {...getSurfaceStyle(palette), flexDirection: 'row', padding: 1},
  segment: {flex: 1, paddingHorizontal: 4, borderRadius: CONTROL_RADIUS},
  selectedSegment: {backgroundColor: palette.primaryFill},
}));
