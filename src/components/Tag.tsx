import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/styles';
import {AppText} from './AppText';

interface TagProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly testID?: string;
}

export function Tag({label, tone = 'primary', testID}: TagProps): ReactElement {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View testID={testID} style={[styles.tag, {backgroundColor}]}>
      <AppText size="caption" color={tone} isBold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 10,
  },
});
