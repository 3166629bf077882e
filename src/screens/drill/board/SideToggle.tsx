import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {SIDES} from '../../../domain/journal';
import {sideSelected} from '../../../store/boardSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {confirmKeypad} from '../../../store/keypadThunks';
import {createStylesHook} from '../../../theme/styles';

/** The column headers, which choose the side that a tapped card goes to. */
export function SideToggle(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const activeSide = useAppSelector(state => state.board.activeSide);
  return (
    <View
      role="radiogroup"
      aria-label={t('drill.sideToggle')}
      style={styles.row}>
      {SIDES.map(side => {
        const isActive = side === activeSide;
        const color = isActive ? 'onFill' : 'secondary';
        return (
          <Touchable
            key={side}
            testID={`side-${side}`}
            role="radio"
            aria-checked={isActive}
            style={[styles.header, isActive && styles.activeHeader]}
            onPress={() =>
              dispatch(confirmKeypad()) && dispatch(sideSelected(side))
            }>
            <Icon
              name={isActive ? 'radiobox-marked' : 'radiobox-blank'}
              color={color}
              size={18}
            />
            <AppText size="large" color={color} isBold>
              {t(`common.sides.${side}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    borderBottomColor: palette.text,
    borderBottomWidth: 2,
  },
  header: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  activeHeader: {backgroundColor: palette.primaryFill},
}));
