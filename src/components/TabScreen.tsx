import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_STYLE} from '../theme/metrics';
import {createStylesHook} from '../theme/styles';
import {AppText} from './AppText';
import {Row} from './Row';

interface TabScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly logo?: ReactNode;
  /** Shown at the end of the title bar. */
  readonly accessory?: ReactNode;
}

/** A tab's screen, with the white title bar. */
export function TabScreen({
  title,
  logo,
  accessory,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, {paddingTop: top}]}>
        <Row style={styles.barContent}>
          {logo}
          <AppText
            role="heading"
            color="primary"
            isBold
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1},
  bar: {
    backgroundColor: palette.card,
    borderBottomColor: palette.border,
    borderBottomWidth: 1,
  },
  barContent: {...COLUMN_STYLE, minHeight: 51, paddingHorizontal: 16},
  title: {flex: 1, fontSize: 20, lineHeight: 28},
}));
