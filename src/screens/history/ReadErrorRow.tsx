import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';

interface ReadErrorRowProps {
  readonly onRetry: () => void;
}

export function ReadErrorRow({onRetry}: ReadErrorRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row testID="sessions-read-error" style={styles.row}>
      <Icon name="alert-circle-outline" color="error" />
      <AppText role="alert" color="error" style={styles.message}>
        {t('history.readFailed')}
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
