import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {ContentError} from '../services/ContentError';
import {createStylesHook} from '../theme/styles';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {EmptyState} from './EmptyState';

interface ErrorScreenProps {
  readonly cause: 'storage' | 'content' | 'crash';
  /** Technical text that a learner can pass on in a report. */
  readonly detail?: string;
  readonly onRetry: () => void;
}

export function ErrorScreen({
  cause,
  detail,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        testID={`error-${cause}`}
        icon="alert-circle-outline"
        title={t(`errors.${cause}Title`)}
        message={t(`errors.${cause}Message`)}>
        {detail !== undefined && (
          <AppText selectable size="caption" color="secondary" isCentered>
            {detail}
          </AppText>
        )}
        <AppButton
          testID="retry-launch"
          title={t('common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function ErrorFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ErrorScreen
      cause={error instanceof ContentError ? 'content' : 'crash'}
      detail={error instanceof Error ? error.message : undefined}
      onRetry={resetErrorBoundary}
    />
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {backgroundColor: palette.background},
  content: {flexGrow: 1},
}));
