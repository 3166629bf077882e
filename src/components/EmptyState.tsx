import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLUMN_STYLE} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly testID?: string;
}

/** Says why there is nothing to show. The children offer what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  testID,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} color="secondary" size={56} />
      </View>
      <AppText role="heading" size="title" isBold isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...COLUMN_STYLE,
    maxWidth: 420,
    flexGrow: 1,
    justifyContent: 'center',
    padding: 20,
    gap: 12,
  },
  icon: {alignItems: 'center'},
  message: {marginBottom: 8},
});
