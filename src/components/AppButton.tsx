import {Button} from '@rneui/themed';
import type {ReactElement} from 'react';
import {CONTROL_RADIUS, PRESSED_STYLE} from '../theme/metrics';
import {createStylesHook} from '../theme/styles';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface AppButtonProps {
  readonly title: string;
  readonly onPress: () => void;
  readonly variant?: 'solid' | 'outline' | 'destructive';
  readonly icon?: IconName;
  readonly disabled?: boolean;
  /** The button's share of a row. Without it, the button fits its title. */
  readonly flex?: number;
  readonly testID?: string;
}

export function AppButton({
  title,
  variant = 'solid',
  icon,
  flex,
  ...buttonProps
}: AppButtonProps): ReactElement {
  const styles = useStyles();
  const enabledColor = variant === 'outline' ? 'primary' : 'onFill';
  const color = buttonProps.disabled ? 'secondary' : enabledColor;
  return (
    <Button
      {...buttonProps}
      radius={CONTROL_RADIUS}
      // RNEUI's Android ripple is white, so it is invisible on an outline button.
      android_ripple={null}
      style={({pressed}) => pressed && PRESSED_STYLE}
      containerStyle={[styles.container, {flex}]}
      buttonStyle={[
        styles.button,
        flex === undefined && styles.padded,
        styles[variant],
      ]}
      disabledStyle={styles.disabled}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText
        isBold
        isCentered
        size={icon && variant === 'outline' ? 'body' : 'large'}
        maxFontSizeMultiplier={1.2}
        color={color}
        style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const useStyles = createStylesHook(palette => ({
  // RNEUI's default would clip the keyboard focus ring.
  container: {overflow: 'visible'},
  button: {minHeight: 48, gap: 4, paddingVertical: 2, paddingHorizontal: 4},
  padded: {paddingHorizontal: 14},
  solid: {backgroundColor: palette.primaryFill},
  destructive: {backgroundColor: palette.errorFill},
  outline: {
    backgroundColor: palette.card,
    borderColor: palette.primary.text,
    borderWidth: 1,
  },
  disabled: {borderColor: palette.border},
  title: {flexShrink: 1},
}));
