import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FigureRow} from '../../components/FigureRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {SectionCard} from '../../components/SectionCard';
import type {LevelFilter} from '../../domain/content';
import type {SelectionContext} from '../../domain/selection';
import {calculateAccuracy} from '../../domain/stats';
import {formatNumber, formatPercent} from '../../utils/format';

interface ProgressCardProps {
  readonly level: LevelFilter;
  readonly context: SelectionContext;
}

export function ProgressCard({
  level,
  context: {questions, stats, today},
}: ProgressCardProps): ReactElement {
  const {t} = useTranslation();
  const totalCount = questions.length;
  const seenCount = questions.filter(({id}) => stats.questions[id]).length;
  return (
    <SectionCard>
      <FigureRow
        figures={[
          {
            label: t('home.todayAttempts'),
            value: formatNumber(stats.days[today]?.attempts ?? 0),
            testID: 'today-attempt-count',
          },
          {
            label: t('home.overallAccuracy'),
            value: formatPercent(calculateAccuracy(stats.totals)),
            testID: 'overall-accuracy',
          },
          {
            label: t('home.best', {level: t(`common.levels.${level}`)}),
            value: formatNumber(stats.personalBests[level]?.score),
            testID: 'best-score',
          },
        ]}
      />
      <Row>
        <View style={styles.bar}>
          <ProgressBar fraction={seenCount / Math.max(1, totalCount)} />
        </View>
        <AppText testID="coverage" size="caption" color="secondary">
          {t('home.coverage', {seenCount, totalCount})}
        </AppText>
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({bar: {flex: 1}});
