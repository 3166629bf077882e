import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {CARD_PADDING, CARD_RADIUS} from '../../theme/metrics';
import type {Tone} from '../../theme/palette';
import {
  createStylesHook,
  getSurfaceStyle,
  usePalette,
} from '../../theme/styles';

interface TileProps {
  readonly icon: IconName;
  readonly tone: Tone;
  readonly title: string;
  readonly subtitle: string;
  readonly testID: string;
  readonly onPress: () => void;
}

export function Tile({
  icon,
  tone,
  title,
  subtitle,
  ...touchableProps
}: TileProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Touchable {...touchableProps} style={styles.tile}>
      <View style={[styles.icon, {backgroundColor}]}>
        <Icon name={icon} color={tone} size={26} />
      </View>
      <View style={styles.text}>
        <AppText size="large" isBold>
          {title}
        </AppText>
        <AppText size="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondary" size={22} />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  tile: {
    ...getSurfaceStyle(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  icon: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
  },
  text: {flex: 1},
}));
