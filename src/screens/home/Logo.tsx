import type {ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {usePalette} from '../../theme/styles';

/** The app icon's two cards, recolored for the title bar. */
export function Logo(): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={30} height={30} viewBox="14 14 68 68">
      <Rect
        x={39}
        y={24}
        width={36}
        height={48}
        rx={5}
        fill={palette.warning.accent}
        transform="rotate(14 57 48)"
      />
      <G transform="rotate(-9 40 48)">
        <Rect
          x={19.5}
          y={21.5}
          width={41}
          height={53}
          rx={6.5}
          fill={palette.primaryFill}
          stroke={palette.card}
          strokeWidth={2.5}
        />
        <Path
          d="M28 37H52M40 37V62"
          stroke={palette.onFill}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
