import type {ReactElement} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TOUCH_SIZE, PRESSED_STYLE} from '../theme/metrics';

export interface TouchableProps extends PressableProps {
  readonly style?: StyleProp<ViewStyle>;
}

type KeyEvent = GestureResponderEvent & {key: string; repeat: boolean};

/** react-native-web handles Space only when `role` is "button". */
function getSpaceKeyProps({
  role = 'button',
  disabled,
  onPress,
}: PressableProps): {
  onKeyDown?: (event: KeyEvent) => void;
} {
  if (Platform.OS !== 'web' || role === 'button' || disabled) {
    return {};
  }
  return {
    onKeyDown(event) {
      if (event.key === ' ') {
        event.preventDefault();
        if (!event.repeat) {
          onPress?.(event);
        }
      }
    },
  };
}

/** A button of at least the minimum touch size that dims while pressed. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      {...getSpaceKeyProps(props)}
      style={({pressed}) => [styles.target, style, pressed && PRESSED_STYLE]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
