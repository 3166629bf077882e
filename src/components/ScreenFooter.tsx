import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {PAGE_STYLE} from '../theme/metrics';
import {createStylesHook} from '../theme/styles';

/** Pins a screen's main actions below its scrolling content. */
export function ScreenFooter({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={PAGE_STYLE}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  footer: {borderTopColor: palette.border, borderTopWidth: 1},
}));
