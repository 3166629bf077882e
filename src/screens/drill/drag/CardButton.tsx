import type {ComponentProps, ReactElement} from 'react';
import {TouchableOpacity} from 'react-native';
import {PRESSED_STYLE} from '../../../theme/metrics';
import {useDragController} from './DragContext';

interface CardButtonProps extends ComponentProps<typeof TouchableOpacity> {
  readonly onPress: () => void;
}

/** Unlike `Pressable`, `TouchableOpacity` does not re-render as the focus moves between cards. */
export function CardButton({onPress, ...props}: CardButtonProps): ReactElement {
  const {takeDragFlag} = useDragController();

  function handlePress(): void {
    // A browser sends a click at the end of a drag.
    if (!takeDragFlag()) {
      onPress();
    }
  }

  return (
    <TouchableOpacity
      {...props}
      accessibilityRole="button"
      activeOpacity={PRESSED_STYLE.opacity}
      onPress={handlePress}
    />
  );
}
