import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TransactionText} from '../../components/TransactionText';
import {createStylesHook, getSurfaceStyle} from '../../theme/styles';
import {BoardAnnouncer} from './board/BoardAnnouncer';
import {BoardViewport} from './board/BoardViewport';
import {FirstDrillHint} from './board/FirstDrillHint';
import {TAccountBoard} from './board/TAccountBoard';
import {DragLayer} from './drag/DragLayer';
import {useIsShortScreen} from './drillLayout';
import {DrillHeader} from './header/DrillHeader';
import {InputPanel} from './tray/InputPanel';
import {useOpenQuestion} from './useOpenQuestion';

function QuestionCard(): ReactElement {
  const question = useOpenQuestion();
  const size = useIsShortScreen() ? 'body' : 'large';
  return (
    <View style={useStyles().questionCard}>
      {question && (
        <TransactionText
          testID="transaction-text"
          question={question}
          size={size}
        />
      )}
    </View>
  );
}

/** Reads no state itself: each part subscribes to only what it shows. */
export function DrillScreen(): ReactElement {
  // On a short screen, a hint below the board would be out of view.
  const isHintFirst = useIsShortScreen();
  return (
    <DragLayer>
      <DrillHeader />
      <BoardViewport>
        {isHintFirst && <FirstDrillHint isAboveBoard />}
        <QuestionCard />
        <TAccountBoard />
        {!isHintFirst && <FirstDrillHint />}
      </BoardViewport>
      <InputPanel />
      <BoardAnnouncer />
    </DragLayer>
  );
}

const useStyles = createStylesHook(palette => ({
  questionCard: {
    ...getSurfaceStyle(palette),
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
}));
