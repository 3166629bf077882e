import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/palette';
import {createStylesHook, usePalette} from '../theme/styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  readonly tone?: Tone;
  /** A thin, square-ended bar for the edge of a header. */
  readonly isThin?: boolean;
}

/** Decorative: text beside it gives the figure. */
export function ProgressBar({
  fraction,
  tone = 'success',
  isThin = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].accent;
  return (
    <View style={[styles.track, isThin && styles.thinTrack]}>
      <View style={{width: `${fraction * 100}%`, backgroundColor}} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  thinTrack: {height: 4, borderRadius: 0},
}));
