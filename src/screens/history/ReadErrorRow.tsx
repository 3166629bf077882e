import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {useAlertAnnouncement} from '../../components/useAnnouncement';

interface ReadErrorRowProps {
  readonly onRetry: () => void;
}

export function ReadErrorRow({onRetry}: ReadErrorRowProps): ReactElement {
  const {t} = useTranslation();
  const message = t('history.readFailed');
  useAlertAnnouncement(message);
  return (
    <Row testID="sessions-read-error" style={styles.row}>
      <Icon name="alert-circle-outline" color="error" />
      <AppText role="alert" color="error" style={styles.message}>
        {message}
      </AppText>
      <AppButton
        testID="retry-read"
        variant="outline"
        title={t('common.retry')}
        onPress={onRetry}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 8},
  message: {flex: 1},
});
