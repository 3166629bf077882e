import type {PropsWithChildren, ReactElement} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_STYLE} from '../theme/metrics';
import {createStylesHook} from '../theme/styles';
import {AppText, type AppTextProps} from './AppText';
import {Row} from './Row';

/** The blue bar of every screen above the tabs. */
export function StackHeader({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <StatusBar barStyle="light-content" />
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

export function HeaderText(props: AppTextProps): ReactElement {
  return (
    <AppText
      size="title"
      color="onFill"
      isBold
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      {...props}
    />
  );
}

export function HeaderTitle({children}: PropsWithChildren): ReactElement {
  return (
    <HeaderText role="heading" style={useStyles().title}>
      {children}
    </HeaderText>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {backgroundColor: palette.primaryFill},
  content: {
    ...COLUMN_STYLE,
    minHeight: 48,
    paddingLeft: 4,
    paddingRight: 12,
    gap: 4,
  },
  title: {flex: 1},
}));
