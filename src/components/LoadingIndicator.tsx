import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../theme/styles';

export function LoadingIndicator(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={usePalette().primary.text}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({indicator: {flexGrow: 1, padding: 16}});
