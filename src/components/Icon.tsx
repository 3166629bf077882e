import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useTextColorStyles, type TextColor} from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  readonly name: IconName;
  readonly color?: TextColor;
  readonly size?: number;
}

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({
  name,
  color = 'primary',
  size = 24,
}: IconProps): ReactElement {
  const style = useTextColorStyles()[color];
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} style={style} />
  );
}
