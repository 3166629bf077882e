import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {CardSectionList} from '../../components/questions/CardSectionList';
import {ACCOUNT_ELEMENTS, type Account} from '../../domain/content';
import {PAGE_MARGIN} from '../../theme/metrics';
import type {QueryProps} from './SearchField';

interface AccountRowProps {
  readonly account: Account;
}

const AccountRow = memo(function AccountRowView({
  account: {nameJa, reading, nameEn},
}: AccountRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      isLast
      testID={`account-row-${nameJa}`}
      title={nameJa}
      subtitle={t('glossary.rowSubtitle', {reading, nameEn})}
      onPress={() =>
        navigation.navigate('AccountDetail', {accountName: nameJa})
      }
    />
  );
});

interface AccountListProps extends QueryProps {
  /** The accounts that match `query`. */
  readonly accounts: readonly Account[];
}

export const AccountList = memo(function AccountListView({
  accounts,
  query,
  onQueryChange,
}: AccountListProps): ReactElement {
  const {t} = useTranslation();
  const sections = ACCOUNT_ELEMENTS.map(element => {
    const data = accounts.filter(account => account.element === element);
    return {
      key: element,
      title: t(`glossary.elements.${element}`),
      countText: t('glossary.accountCount', {count: data.length}),
      data,
    };
  });
  return (
    <CardSectionList
      testID="account-list"
      sections={sections}
      scrollResetKey={query}
      getKey={({nameJa}) => nameJa}
      renderRow={account => <AccountRow account={account} />}
      header={<View style={styles.spacer} />}
      emptyState={
        <EmptyState
          testID="glossary-empty"
          icon="text-search"
          title={t('glossary.emptyTitle')}
          message={t('glossary.emptyMessage')}>
          <AppButton
            testID="show-all-accounts"
            variant="outline"
            title={t('glossary.showAll')}
            onPress={() => onQueryChange('')}
          />
        </EmptyState>
      }
    />
  );
});

const styles = StyleSheet.create({spacer: {height: PAGE_MARGIN / 2}});
