import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {SectionCard} from '../../components/SectionCard';
import {Touchable} from '../../components/Touchable';
import {useQuestions} from '../../context/contentHooks';
import type {Account} from '../../domain/content';
import {listConfusedAccountsInUse} from '../../domain/glossary';
import {createStylesHook} from '../../theme/styles';

interface ConfusedAccountsCardProps {
  readonly account: Account;
  readonly onSelect: (accountName: string) => void;
}

export function ConfusedAccountsCard({
  account,
  onSelect,
}: ConfusedAccountsCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const confusedAccounts = listConfusedAccountsInUse(account, useQuestions());
  return (
    <SectionCard testID="confused-accounts" title={t('glossary.confusedTitle')}>
      {confusedAccounts.map(({account: accountName, note}) => (
        <Touchable
          key={accountName}
          testID={`confused-account-${accountName}`}
          style={styles.row}
          onPress={() => onSelect(accountName)}>
          <Row>
            <AppText isBold color="primary" style={styles.name}>
              {accountName}
            </AppText>
            <Icon name="chevron-right" color="secondary" size={22} />
          </Row>
          <AppText>{note}</AppText>
        </Touchable>
      ))}
      {confusedAccounts.length === 0 && (
        <AppText color="secondary">{t('glossary.noConfusedAccounts')}</AppText>
      )}
    </SectionCard>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {paddingTop: 8, borderTopColor: palette.border, borderTopWidth: 1},
  name: {flex: 1},
}));
