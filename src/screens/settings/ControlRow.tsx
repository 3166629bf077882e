import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow, type ListRowProps} from '../../components/ListRow';

type ControlRowProps = PropsWithChildren<
  Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'testID'>
>;

/** The last row of a card, with an optional full-width control below its label. */
export function ControlRow({
  children,
  ...rowProps
}: ControlRowProps): ReactElement {
  return (
    <>
      <ListRow isLast {...rowProps} />
      {children && <View style={styles.control}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({control: {paddingBottom: 12}});
