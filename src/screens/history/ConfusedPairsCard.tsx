import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import {useQuestions} from '../../context/contentHooks';
import {useServices} from '../../context/ServicesContext';
import type {LevelFilter, Question} from '../../domain/content';
import {MODE_RULES} from '../../domain/modes';
import {shuffleItems} from '../../domain/random';
import type {Stats} from '../../domain/statsSchema';
import {getCommonLevel, rankConfusedPairs} from '../../domain/weaknessRanking';
import type {SessionRequest} from '../../store/sessionThunks';

interface ConfusedPairsCardProps {
  readonly stats: Stats;
  /** The level selected on Home. */
  readonly level: LevelFilter;
  readonly onStart: (request: SessionRequest) => void;
}

export function ConfusedPairsCard({
  stats,
  level,
  onStart,
}: ConfusedPairsCardProps): ReactElement {
  const {t} = useTranslation();
  const {random} = useServices();
  const pairs = rankConfusedPairs(useQuestions(), stats, level);
  const questionLimit = MODE_RULES.standard.getQuestionLimit(level);

  function startDrill(candidates: readonly Question[]): void {
    const questions = shuffleItems(candidates, random).slice(0, questionLimit);
    onStart({mode: 'standard', level: getCommonLevel(questions), questions});
  }

  return (
    <SectionCard
      testID="confused-pairs"
      isList={pairs.length > 0}
      title={t('history.pairsTitle')}>
      {pairs.length === 0 && (
        <AppText color="secondary">{t('history.pairsEmpty')}</AppText>
      )}
      {pairs.map(({accounts: [first, second], count, questions}, index) => (
        <ListRow
          key={`${first}/${second}`}
          testID={`confused-pair-${index}`}
          icon="swap-horizontal"
          title={t('history.pairName', {first, second})}
          subtitle={[
            t('history.confusionCount', {count}),
            t('history.pairDrill', {
              count: Math.min(questions.length, questionLimit),
            }),
          ].join(t('common.separator'))}
          isLast={index === pairs.length - 1}
          onPress={() => startDrill(questions)}
        />
      ))}
    </SectionCard>
  );
}
