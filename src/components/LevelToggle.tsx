import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LEVEL_FILTERS, type LevelFilter} from '../domain/content';
import {SegmentedControl} from './SegmentedControl';

interface LevelToggleProps {
  readonly levels?: readonly LevelFilter[];
  readonly selectedValue: LevelFilter;
  readonly onSelect: (level: LevelFilter) => void;
  readonly testIdPrefix: string;
}

export function LevelToggle({
  levels = LEVEL_FILTERS,
  ...controlProps
}: LevelToggleProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      {...controlProps}
      label={t('common.levelToggle')}
      values={levels}
      getTitle={level => t(`common.levels.${level}`)}
    />
  );
}
