import {useDeferredValue, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuestions} from '../../context/contentHooks';
import {useServices} from '../../context/ServicesContext';
import {listAccountsInUse} from '../../domain/glossary';
import {createAccountSearch} from '../../domain/search';
import {AccountList} from './AccountList';
import {SearchField, type QueryProps} from './SearchField';

export function GlossaryView({query, onQueryChange}: QueryProps): ReactElement {
  const {t} = useTranslation();
  const {questionBank} = useServices();
  const questions = useQuestions();
  const deferredQuery = useDeferredValue(query);

  const searchAccounts = useMemo(
    () =>
      createAccountSearch(
        listAccountsInUse(questionBank.listAccounts(), questions),
      ),
    [questionBank, questions],
  );
  const accounts = useMemo(
    () => searchAccounts(deferredQuery),
    [searchAccounts, deferredQuery],
  );

  return (
    <>
      <SearchField
        viewName="glossary"
        query={query}
        onQueryChange={onQueryChange}
        resultCountText={t('glossary.accountCount', {count: accounts.length})}
      />
      <AccountList
        accounts={accounts}
        query={deferredQuery}
        onQueryChange={onQueryChange}
      />
    </>
  );
}
