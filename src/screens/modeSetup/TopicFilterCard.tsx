import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {Touchable} from '../../components/Touchable';
import {useQuestions} from '../../context/contentHooks';
import type {Topic} from '../../domain/content';

interface TopicFilterCardProps {
  readonly topics: readonly Topic[];
  readonly excludedIds: readonly string[];
  readonly onChange: (excludedIds: string[]) => void;
}

export function TopicFilterCard({
  topics,
  excludedIds,
  onChange,
}: TopicFilterCardProps): ReactElement {
  const {t} = useTranslation();
  const questions = useQuestions();
  const shortcuts = [
    {name: 'all', title: t('setup.selectAll'), ids: []},
    {name: 'none', title: t('setup.selectNone'), ids: topics.map(({id}) => id)},
  ];
  return (
    <SectionCard
      isList
      title={t('setup.topicsTitle')}
      accessory={shortcuts.map(({name, title, ids}) => (
        <Touchable
          key={name}
          testID={`topics-${name}`}
          style={styles.shortcut}
          onPress={() => onChange(ids)}>
          <AppText color="primary" isBold isCentered>
            {title}
          </AppText>
        </Touchable>
      ))}>
      {topics.map((topic, index) => {
        const isSelected = !excludedIds.includes(topic.id);
        const count = questions.filter(
          question => question.topic === topic.id,
        ).length;
        return (
          <ListRow
            key={topic.id}
            testID={`topic-${topic.id}`}
            role="checkbox"
            aria-checked={isSelected}
            icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            iconColor={isSelected ? 'primary' : 'secondary'}
            title={t('common.localizedName', topic)}
            value={[
              t(`common.levels.${topic.level}`),
              t('common.questionCount', {count}),
            ].join(t('common.separator'))}
            accessory={null}
            isLast={index === topics.length - 1}
            onPress={() =>
              onChange(
                isSelected
                  ? [...excludedIds, topic.id]
                  : excludedIds.filter(id => id !== topic.id),
              )
            }
          />
        );
      })}
    </SectionCard>
  );
}

const styles = StyleSheet.create({shortcut: {paddingLeft: 8}});
