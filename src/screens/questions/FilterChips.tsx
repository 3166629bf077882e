import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {SINGLE_LEVELS, type LevelFilter} from '../../domain/content';
import {MIN_TOUCH_SIZE, PAGE_MARGIN} from '../../theme/metrics';
import {createStylesHook, getSurfaceStyle} from '../../theme/styles';

const RESULT_OPTIONS = ['missed', 'unseen'] as const;

interface QuestionFilter {
  readonly level: LevelFilter;
  /** Null accepts every result. */
  readonly lastResult: (typeof RESULT_OPTIONS)[number] | null;
}

export const DEFAULT_FILTER: QuestionFilter = {level: 'both', lastResult: null};

interface ChipProps {
  readonly title: string;
  readonly isSelected: boolean;
  readonly onChange: (isSelected: boolean) => void;
  readonly testID: string;
}

function Chip({title, isSelected, onChange, testID}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={testID}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText isBold isCentered color={isSelected ? 'onFill' : 'default'}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

export interface FilterProps {
  readonly filter: QuestionFilter;
  readonly onFilterChange: (filter: QuestionFilter) => void;
}

export function FilterChips({
  filter,
  onFilterChange,
}: FilterProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row
      role="group"
      aria-label={t('questions.filtersLabel')}
      style={styles.chips}>
      {SINGLE_LEVELS.map(level => (
        <Chip
          key={level}
          testID={`filter-level-${level}`}
          title={t(`common.levels.${level}`)}
          isSelected={filter.level === level}
          onChange={isSelected =>
            onFilterChange({...filter, level: isSelected ? level : 'both'})
          }
        />
      ))}
      <View style={styles.divider} />
      {RESULT_OPTIONS.map(lastResult => (
        <Chip
          key={lastResult}
          testID={`filter-${lastResult}`}
          title={t(`questions.filters.${lastResult}`)}
          isSelected={filter.lastResult === lastResult}
          onChange={isSelected =>
            onFilterChange({
              ...filter,
              lastResult: isSelected ? lastResult : null,
            })
          }
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(palette => ({
  chips: {
    flexWrap: 'wrap',
    rowGap: 0,
    columnGap: 6,
    marginBottom: PAGE_MARGIN / 2,
  },
  chip: {
    ...getSurfaceStyle(palette),
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  selectedChip: {
    backgroundColor: palette.primaryFill,
    borderColor: palette.primaryFill,
  },
  divider: {width: 1, height: 20, backgroundColor: palette.border},
}));
