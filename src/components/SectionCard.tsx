import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING} from '../theme/metrics';
import {createStylesHook, getSurfaceStyle} from '../theme/styles';
import {AppText, type TextColor} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

interface SectionCardProps extends PropsWithChildren {
  readonly title?: string;
  readonly icon?: IconName;
  readonly titleColor?: TextColor;
  /** Shown at the end of the title row. */
  readonly accessory?: ReactNode;
  /** The children are `ListRow`s, which bring their own spacing. */
  readonly isList?: boolean;
  readonly testID?: string;
}

export function SectionCard({
  title,
  icon,
  titleColor,
  accessory,
  isList = false,
  testID,
  children,
}: SectionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, isList && styles.list]}>
      {title !== undefined && (
        <Row style={isList && styles.listTitle}>
          {icon && <Icon name={icon} color={titleColor} size={20} />}
          <AppText
            role="heading"
            size="large"
            isBold
            color={titleColor}
            style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    ...getSurfaceStyle(palette),
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    gap: 8,
  },
  list: {paddingVertical: 2, gap: 0},
  listTitle: {paddingTop: 10, paddingBottom: 2},
  title: {flex: 1},
}));
