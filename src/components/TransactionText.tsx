import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTopicNameGetter} from '../context/contentHooks';
import type {Question} from '../domain/content';
import {AppText} from './AppText';
import {Tag} from './Tag';

interface TransactionTextProps {
  readonly question: Question;
  readonly size?: 'body' | 'large';
  readonly testID?: string;
}

/** A question's level and topic, above its transaction. */
export function TransactionText({
  question,
  size = 'large',
  testID,
}: TransactionTextProps): ReactElement {
  const {t} = useTranslation();
  const getTopicName = useTopicNameGetter();
  const tagParts = [
    t(`common.levels.${question.level}`),
    getTopicName(question.topic),
  ];
  return (
    <View style={styles.container}>
      <Tag label={tagParts.join(t('common.separator'))} />
      <AppText testID={testID} size={size}>
        {question.transactionText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: 4}});
