import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {TextColor} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: TextColor;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
