import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MODE_ICONS} from '../../components/modeIcons';
import {
  listMissedQuestions,
  type SelectionContext,
} from '../../domain/selection';
import {Tile} from './Tile';

interface ModeTilesProps {
  readonly context: SelectionContext;
}

export function ModeTiles({context}: ModeTilesProps): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const missedCount = listMissedQuestions(context).length;
  const tiles = [
    {mode: 'standard', tone: 'primary', subtitle: t('home.standardSummary')},
    {
      mode: 'timeAttack',
      tone: 'warning',
      subtitle: t('home.timeAttackSummary'),
    },
    {
      mode: 'weakness',
      tone: 'error',
      subtitle:
        missedCount === 0
          ? t('home.weaknessEmpty')
          : t('home.weaknessSummary', {count: missedCount}),
    },
  ] as const;
  return tiles.map(({mode, ...tileProps}) => (
    <Tile
      key={mode}
      {...tileProps}
      testID={`mode-${mode}`}
      icon={MODE_ICONS[mode]}
      title={t(`common.modes.${mode}`)}
      onPress={() => navigation.navigate('ModeSetup', {mode})}
    />
  ));
}
