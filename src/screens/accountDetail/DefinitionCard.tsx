import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';
import type {Account} from '../../domain/content';
import {CONTROL_RADIUS} from '../../theme/metrics';
import {createStylesHook} from '../../theme/styles';

interface DefinitionCardProps {
  readonly account: Account;
}

export function DefinitionCard({account}: DefinitionCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const attributes = [
    {
      testID: 'account-element',
      label: t('glossary.element'),
      value: t(`glossary.elements.${account.element}`),
    },
    {
      testID: 'account-normal-side',
      label: t('glossary.normalSide'),
      value: t(`glossary.normalSides.${account.normalSide}`),
    },
  ];
  return (
    <SectionCard testID="account-definition">
      <View>
        <AppText size="caption" color="secondary">
          {account.reading}
        </AppText>
        <AppText testID="account-name" role="heading" size="figure" isBold>
          {account.nameJa}
        </AppText>
        <AppText color="secondary">{account.nameEn}</AppText>
      </View>
      <View style={styles.attributes}>
        {attributes.map(({testID, label, value}) => (
          <View key={testID} accessible style={styles.attribute}>
            <AppText size="caption" color="primary">
              {label}
            </AppText>
            <AppText testID={testID} size="large" color="primary" isBold>
              {value}
            </AppText>
          </View>
        ))}
      </View>
      <AppText size="large">{account.definition}</AppText>
    </SectionCard>
  );
}

const useStyles = createStylesHook(palette => ({
  attributes: {flexDirection: 'row', gap: 8},
  attribute: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.primary.tint,
  },
}));
