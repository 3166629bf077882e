import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {hasCompleteLineOnEachSide} from '../../../domain/board';
import {useAppSelector} from '../../../store/hooks';
import {selectDraft, selectStats} from '../../../store/selectors';

const HINTS = [
  {name: 'tap', icon: 'gesture-tap'},
  {name: 'switchSide', icon: 'swap-horizontal'},
  {name: 'drag', icon: 'cursor-move'},
] as const;

interface FirstDrillHintProps {
  /** The hint then keeps its height when it hides, so that the board does not move. */
  readonly isAboveBoard?: boolean;
}

/** Shows until the learner has filled a line on both sides for the first time. */
export function FirstDrillHint({
  isAboveBoard = false,
}: FirstDrillHintProps): ReactElement | null {
  const {t} = useTranslation();
  const isApplicable = useAppSelector(
    state =>
      selectStats(state).totals.attempts === 0 &&
      state.board.position === 0 &&
      state.board.keypad === null,
  );
  const isVisible = useAppSelector(
    state => isApplicable && !hasCompleteLineOnEachSide(selectDraft(state)),
  );
  return isVisible || (isApplicable && isAboveBoard) ? (
    <View
      testID="drill-hint"
      aria-hidden={!isVisible}
      style={[styles.hint, !isVisible && styles.hidden]}>
      {HINTS.map(({name, icon}) => (
        <Row key={name}>
          <Icon name={icon} size={18} />
          <AppText size="caption" color="secondary" style={styles.text}>
            {t(`drill.hint.${name}`)}
          </AppText>
        </Row>
      ))}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  hint: {alignSelf: 'center', maxWidth: '100%', gap: 3},
  hidden: {opacity: 0},
  text: {flexShrink: 1},
});
