import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FigureRow} from '../../components/FigureRow';
import {SectionCard} from '../../components/SectionCard';
import {LEVEL_FILTERS} from '../../domain/content';
import type {Stats} from '../../domain/statsSchema';
import {formatNumber} from '../../utils/format';

export function PersonalBestsCard({
  personalBests,
}: Pick<Stats, 'personalBests'>): ReactElement {
  const {t} = useTranslation();
  return (
    <SectionCard title={t('history.bestsTitle')}>
      <FigureRow
        figures={LEVEL_FILTERS.map(level => ({
          label: t(`common.levels.${level}`),
          value: formatNumber(personalBests[level]?.score),
          testID: `history-best-${level}`,
        }))}
      />
    </SectionCard>
  );
}
