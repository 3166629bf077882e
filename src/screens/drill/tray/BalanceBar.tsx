import {memo, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import {AppText, type AppTextProps} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {useAppSelector} from '../../../store/hooks';
import {selectDraftTotals} from '../../../store/selectors';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {formatNumber} from '../../../utils/format';

// One fade moves nothing, and it is the button's only visible response.
const FLASH_TIMING = {duration: 700, reduceMotion: ReduceMotion.Never};

interface FlashProps {
  readonly isBalanced: boolean;
}

function Flash({isBalanced}: FlashProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.55);
  useEffect(() => opacity.set(withTiming(0, FLASH_TIMING)), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      testID="balance-flash"
      style={[styles.flash, isBalanced && styles.balancedFlash, fadeStyle]}
    />
  );
}

const BarText = memo(function BarTextView(props: AppTextProps): ReactElement {
  return (
    <AppText size="caption" isBold maxFontSizeMultiplier={1.15} {...props} />
  );
});

export function BalanceBar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {debit, credit, difference, isBalanced} = useAppSelector(
    selectDraftTotals,
    shallowEqual,
  );
  const checkCount = useAppSelector(state => state.board.balanceCheckCount);
  const color = isBalanced ? 'onFill' : 'default';
  return (
    <View
      accessible
      testID="balance-bar"
      style={[styles.bar, isBalanced && styles.balancedBar]}>
      {checkCount > 0 && <Flash key={checkCount} isBalanced={isBalanced} />}
      <View style={styles.content}>
        <BarText color={color}>
          {`${t('common.sides.debit')} ${formatNumber(debit)}`}
        </BarText>
        <View style={styles.difference}>
          {isBalanced && <Icon name="check-bold" color="onFill" size={14} />}
          <BarText color={difference > 0 ? 'warning' : color}>
            {`${t('drill.difference')} ${formatNumber(difference)}`}
          </BarText>
        </View>
        <BarText color={color}>
          {`${t('common.sides.credit')} ${formatNumber(credit)}`}
        </BarText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    backgroundColor: palette.background,
    borderColor: palette.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  balancedBar: {
    backgroundColor: palette.successFill,
    borderColor: palette.successFill,
  },
  content: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 4,
    justifyContent: 'space-between',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 6,
  },
  difference: {flexDirection: 'row', alignItems: 'center', gap: 2},
  flash: {
    position: 'absolute',
    inset: 0,
    backgroundColor: palette.warning.accent,
  },
  balancedFlash: {backgroundColor: palette.onFill},
}));
