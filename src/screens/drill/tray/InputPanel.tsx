import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppSelector} from '../../../store/hooks';
import {selectModeRules} from '../../../store/selectors';
import {COLUMN_STYLE, PAGE_MARGIN} from '../../../theme/metrics';
import {createStylesHook} from '../../../theme/styles';
import {ExamActions} from '../exam/ExamActions';
import {Keypad} from '../keypad/Keypad';
import {AnswerActions} from './AnswerActions';
import {BalanceBar} from './BalanceBar';
import {CardTray} from './CardTray';

function TrayOrKeypad(): ReactElement {
  const isKeypadOpen = useAppSelector(state => state.board.keypad !== null);
  return isKeypadOpen ? <Keypad /> : <CardTray />;
}

/** Everything that is pinned at the bottom, within reach of the thumb. */
export function InputPanel(): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {feedback} = useAppSelector(selectModeRules);
  return (
    <View
      style={[styles.panel, {paddingBottom: Math.max(bottom, PAGE_MARGIN)}]}>
      <BalanceBar />
      <View style={styles.content}>
        <TrayOrKeypad />
        {feedback === 'atEnd' ? <ExamActions /> : <AnswerActions />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  panel: {backgroundColor: palette.card},
  content: {
    ...COLUMN_STYLE,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    gap: 8,
  },
}));
