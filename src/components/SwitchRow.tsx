import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/styles';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isLast' | 'testID'
> {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  onChange,
  testID,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  // Only react-native-web reads `activeThumbColor`.
  const thumbColors = {
    thumbColor: palette.onFill,
    activeThumbColor: palette.onFill,
  };
  return (
    <View style={styles.row}>
      {/* Widens the touch target to the row; assistive technology uses the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID={testID}
        onPress={() => onChange(!isOn)}>
        <ListRow
          {...rowProps}
          accessory={<View style={styles.switchSpace} />}
        />
      </Pressable>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        value={isOn}
        {...thumbColors}
        trackColor={{false: palette.outline, true: palette.primaryFill}}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  switchSpace: {width: 56},
  switch: {position: 'absolute', right: 0},
});
