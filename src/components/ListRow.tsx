import {ListItem} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../theme/styles';
import {AppText, type TextColor} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  | 'onPress'
  | 'disabled'
  | 'role'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-label'
  | 'testID'
> {
  readonly title: string;
  readonly titleLineLimit?: number;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly iconColor?: TextColor;
  /** Secondary text at the end of the row. */
  readonly value?: string;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  readonly accessory?: ReactNode;
  /** The last row of a card has no divider. */
  readonly isLast?: boolean;
}

export function ListRow({
  title,
  titleLineLimit,
  subtitle,
  icon,
  iconColor,
  value,
  onPress,
  accessory = onPress && (
    <Icon name="chevron-right" color="secondary" size={22} />
  ),
  isLast = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <ListItem bottomDivider={!isLast} containerStyle={styles.row}>
      <Row style={styles.content}>
        {icon && <Icon name={icon} color={iconColor} />}
        <View style={styles.text}>
          <AppText numberOfLines={titleLineLimit}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText size="caption" color="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText size="caption" color="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
        {accessory}
      </Row>
    </ListItem>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={touchableProps.testID}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 8,
    backgroundColor: palette.card,
  },
  content: {flex: 1, gap: 10},
  text: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
}));
