import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** Takes the keyboard focus when its screen opens, since the control that had it is then hidden. */
function FocusTarget({children}: PropsWithChildren): ReactElement {
  const viewRef = useRef<View>(null);
  useFocusEffect(
    useCallback(() => {
      viewRef.current?.focus();
    }, []),
  );
  return (
    <View ref={viewRef} tabIndex={-1} style={styles.target}>
      {children}
    </View>
  );
}

export function renderFocusTarget({children}: PropsWithChildren): ReactElement {
  return <FocusTarget>{children}</FocusTarget>;
}

const styles = StyleSheet.create({target: {flex: 1}});
