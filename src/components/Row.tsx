import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

interface RowProps extends ViewProps {
  /** Pushes the first and last child to the two ends. */
  readonly isJustified?: boolean;
}

/** Lays out its children horizontally, centered on one line. */
export function Row({
  isJustified = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.row, isJustified && styles.justified, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  justified: {justifyContent: 'space-between'},
});
