import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/SectionCard';
import type {LevelFilter} from '../../domain/content';
import {getExamFormat} from '../../domain/mockExam';
import type {RootStackParamList} from '../../navigation/types';

type RulesCardProps = RootStackParamList['ModeSetup'] & {
  readonly level: LevelFilter;
};

export function RulesCard({mode, level}: RulesCardProps): ReactElement {
  const {t} = useTranslation();
  const rules = [
    ...t(`setup.rules.${mode}`, {returnObjects: true, ...getExamFormat(level)}),
    t('setup.nettingRule'),
  ];
  return (
    <SectionCard testID="mode-rules" title={t('setup.rulesTitle')}>
      {rules.map(rule => (
        <View key={rule} style={styles.rule}>
          <AppText aria-hidden color="primary" isBold>
            ・
          </AppText>
          <AppText style={styles.text}>{rule}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  rule: {flexDirection: 'row', gap: 2},
  text: {flex: 1},
});
