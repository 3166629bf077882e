import type {ReactElement} from 'react';
import {Circle, Polygon, Rect} from 'react-native-svg';
import {usePalette} from '../../theme/styles';
import type {ChartPoint} from './chartGeometry';

export function ChartMarker({
  kind,
  x,
  y,
}: Pick<ChartPoint, 'kind' | 'x' | 'y'>): ReactElement {
  const palette = usePalette();
  switch (kind) {
    case 'regular':
      return <Circle cx={x} cy={y} r={3.5} fill={palette.primary.text} />;
    case 'single':
      return (
        <Rect
          x={x - 3.5}
          y={y - 3.5}
          width={7}
          height={7}
          fill={palette.card}
          stroke={palette.primary.text}
          strokeWidth={1.5}
        />
      );
    case 'abandoned':
      return (
        <Polygon
          points={`${x},${y - 5.5} ${x + 5.5},${y + 4} ${x - 5.5},${y + 4}`}
          fill={palette.warning.text}
        />
      );
  }
}
