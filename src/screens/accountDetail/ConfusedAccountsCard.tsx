import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {useQuestions} from '../../context/contentHooks';
import type {Account} from '../../domain/content';
import {listConfusedAccountsInUse} from '../../domain/glossary';

interface ConfusedAccountsCardProps {
  readonly account: Account;
  readonly onSelect: (accountName: string) => void;
}

export function ConfusedAccountsCard({
  account,
  onSelect,
}: ConfusedAccountsCardProps): ReactElement {
  const {t} = useTranslation();
  const confusedAccounts = listConfusedAccountsInUse(account, useQuestions());
  const isEmpty = confusedAccounts.length === 0;
  return (
    <SectionCard
      testID="confused-accounts"
      isList={!isEmpty}
      title={t('glossary.confusedTitle')}>
      {confusedAccounts.map(({account: accountName, note}, index) => (
        <ListRow
          key={accountName}
          testID={`confused-account-${accountName}`}
          icon="swap-horizontal"
          title={accountName}
          subtitle={note}
          isLast={index === confusedAccounts.length - 1}
          onPress={() => onSelect(accountName)}
        />
      ))}
      {isEmpty && (
        <AppText color="secondary">{t('glossary.noConfusedAccounts')}</AppText>
      )}
    </SectionCard>
  );
}
