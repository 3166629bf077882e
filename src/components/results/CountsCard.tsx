import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';

interface CountsCardProps {
  readonly title: string;
  /** One label per question. */
  readonly labels: readonly string[];
  readonly testID: string;
}

/** Counts the questions under each label, most frequent first. */
export function CountsCard({
  title,
  labels,
  testID,
}: CountsCardProps): ReactElement | null {
  const {t} = useTranslation();
  const rows = [...new Set(labels)]
    .map(label => ({
      label,
      count: labels.filter(other => other === label).length,
    }))
    .sort((first, second) => second.count - first.count);
  return rows.length === 0 ? null : (
    <SectionCard testID={testID} title={title}>
      {rows.map(({label, count}) => (
        <Row key={label} accessible>
          <AppText style={styles.label}>{label}</AppText>
          <AppText isBold>{t('common.questionCount', {count})}</AppText>
        </Row>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
