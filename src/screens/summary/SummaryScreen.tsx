import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {SessionResults} from '../../components/results/SessionResults';
import {StackScreen} from '../../components/StackScreen';
import type {RootScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {selectRun, selectStats} from '../../store/selectors';

export function SummaryScreen({
  navigation,
}: RootScreenProps<'Summary'>): ReactElement {
  const {t} = useTranslation();
  // Keeps the ended session: Retry missed starts another before this screen closes.
  const [run] = useState(useAppSelector(selectRun));
  const {personalBests} = useAppSelector(selectStats);
  return (
    <StackScreen title={t('summary.title')}>
      {run && (
        <SessionResults
          record={run}
          isNewBest={
            personalBests[run.session.level]?.sessionId === run.session.id
          }>
          <AppButton
            testID="navigate-home"
            variant="outline"
            icon="home"
            flex={1}
            title={t('summary.home')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Home'})}
          />
        </SessionResults>
      )}
    </StackScreen>
  );
}
