import {useNavigationState} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {StackScreen} from '../../components/StackScreen';
import {useServices} from '../../context/ServicesContext';
import type {RootScreenProps} from '../../navigation/types';
import {PAGE_MARGIN} from '../../theme/metrics';
import {AccountQuestionList} from './AccountQuestionList';
import {ConfusedAccountsCard} from './ConfusedAccountsCard';
import {DefinitionCard} from './DefinitionCard';

export function AccountDetailScreen({
  route,
  navigation,
}: RootScreenProps<'AccountDetail'>): ReactElement {
  const {accountName} = route.params;
  const {t} = useTranslation();
  const account = useServices().questionBank.findAccount(accountName);
  // Only the routes below this one count: a practice started here opens its Drill above it.
  const isDuringSession = useNavigationState(({routes}) =>
    routes
      .slice(
        0,
        routes.findIndex(({key}) => key === route.key),
      )
      .some(({name}) => name === 'Drill'),
  );
  return (
    <StackScreen title={t('glossary.title')}>
      {account ? (
        <AccountQuestionList
          accountName={accountName}
          isReadOnly={isDuringSession}
          header={
            <View style={styles.cards}>
              <DefinitionCard account={account} />
              <ConfusedAccountsCard
                account={account}
                onSelect={selectedName =>
                  navigation.push('AccountDetail', {accountName: selectedName})
                }
              />
            </View>
          }
        />
      ) : (
        <EmptyState
          testID="account-missing"
          icon="book-remove-outline"
          title={t('glossary.missingTitle', {accountName})}
          message={t('glossary.missingMessage')}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  cards: {paddingVertical: PAGE_MARGIN, gap: PAGE_MARGIN},
});
