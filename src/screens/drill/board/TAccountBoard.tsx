import {useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {countVisibleLines} from '../../../domain/board';
import type {Side} from '../../../domain/journal';
import {useAppSelector} from '../../../store/hooks';
import {selectDraft} from '../../../store/selectors';
import {createStylesHook, getSurfaceStyle} from '../../../theme/styles';
import {useContentWidth} from '../drillLayout';
import {SideToggle} from './SideToggle';
import {Slot} from './Slot';

const SLOT_GAP = 4;
/** The card's two borders and the stem of the T. */
const RULE_WIDTH = 4;
const AMOUNT_WIDTH_RATIO = 0.44;

interface ColumnProps {
  readonly side: Side;
}

function Column({side}: ColumnProps): ReactElement {
  const styles = useStyles();
  const lineCount = useAppSelector(state =>
    countVisibleLines(selectDraft(state), side),
  );
  // A new spare line mounts after the card that caused it has painted.
  const length = Math.min(lineCount, useDeferredValue(lineCount));
  const slotsWidth = (useContentWidth() - RULE_WIDTH) / 2 - 3 * SLOT_GAP;
  const amountWidth = Math.round(slotsWidth * AMOUNT_WIDTH_RATIO);
  const accountWidth = slotsWidth - amountWidth;
  return (
    <View style={styles.column}>
      {Array.from({length}, (_, index) => (
        <View key={index} style={styles.line}>
          <Slot side={side} index={index} kind="account" width={accountWidth} />
          <Slot side={side} index={index} kind="amount" width={amountWidth} />
        </View>
      ))}
    </View>
  );
}

export function TAccountBoard(): ReactElement {
  const styles = useStyles();
  return (
    <View testID="board" style={styles.board}>
      <SideToggle />
      <View style={styles.columns}>
        <Column side="debit" />
        <View style={styles.stem} />
        <Column side="credit" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  board: {...getSurfaceStyle(palette), overflow: 'hidden'},
  columns: {flexDirection: 'row'},
  column: {flex: 1, padding: SLOT_GAP, gap: SLOT_GAP},
  line: {flexDirection: 'row', gap: SLOT_GAP},
  stem: {width: 2, backgroundColor: palette.text},
}));
