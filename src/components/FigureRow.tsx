import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

export interface Figure {
  readonly label: string;
  readonly value: string;
  readonly testID?: string;
}

interface FigureRowProps {
  readonly figures: readonly Figure[];
}

/** Large figures side by side, each above its label. */
export function FigureRow({figures}: FigureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({label, value, testID}) => (
        <View key={label} accessible style={styles.figure}>
          <AppText
            testID={testID}
            size="figure"
            isBold
            isCentered
            maxFontSizeMultiplier={1.15}>
            {value}
          </AppText>
          <AppText
            size="caption"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  figure: {flex: 1},
});
