import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {TabScreen} from '../../components/TabScreen';
import {useFocusedSelector} from '../../context/useFocusedSelector';
import {HistoryList} from './HistoryList';

export function HistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const learner = useFocusedSelector(state => state.learner);
  return (
    <TabScreen title={t('common.tabs.History')}>
      {learner.stats.sessionCount > 0 ? (
        <HistoryList key={learner.snapshotVersion} learner={learner} />
      ) : (
        <EmptyState
          testID="history-empty"
          icon="chart-line"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}>
          <AppButton
            testID="start-first-drill"
            title={t('history.emptyAction')}
            onPress={() => navigation.navigate('ModeSetup', {mode: 'standard'})}
          />
        </EmptyState>
      )}
    </TabScreen>
  );
}
