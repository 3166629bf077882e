import {isSameDay} from 'date-fns/isSameDay';
import {Fragment, type ReactElement} from 'react';
import Svg, {Line, Polyline, Text} from 'react-native-svg';
import {useLanguage} from '../../context/useLanguage';
import {FONT_FAMILY} from '../../theme/metrics';
import {usePalette} from '../../theme/styles';
import {formatPercent} from '../../utils/format';
import {formatDate} from '../../utils/formatDate';
import {
  CHART_HEIGHT,
  getAccuracyY,
  PLOT_LEFT,
  type ChartPoint,
} from './chartGeometry';
import {ChartMarker} from './ChartMarker';

const ACCURACY_TICKS = [1, 0.5, 0];

interface AccuracyChartProps {
  readonly points: readonly ChartPoint[];
  readonly width: number;
}

export function AccuracyChart({
  points,
  width,
}: AccuracyChartProps): ReactElement {
  const palette = usePalette();
  const language = useLanguage();
  const labelProps = {
    fontFamily: FONT_FAMILY,
    fontSize: 12,
    fill: palette.secondaryText,
  };
  const endPoints = points.filter(
    (_, index) => index === 0 || index === points.length - 1,
  );
  const anchors =
    points.length === 1 ? (['middle'] as const) : (['start', 'end'] as const);

  /** Adds the time when the whole chart falls on one day. */
  function formatTick({session}: ChartPoint): string {
    const date = new Date(session.startedAt);
    const isSingleDay = endPoints.every(point =>
      isSameDay(point.session.startedAt, date),
    );
    const style = isSingleDay ? 'monthAndDayWithTime' : 'monthAndDay';
    return formatDate(date, language, style);
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ACCURACY_TICKS.map(accuracy => {
        const y = getAccuracyY(accuracy);
        return (
          <Fragment key={accuracy}>
            <Line
              x1={PLOT_LEFT}
              x2={width}
              y1={y}
              y2={y}
              stroke={palette.border}
            />
            <Text {...labelProps} x={PLOT_LEFT - 5} y={y + 4} textAnchor="end">
              {formatPercent(accuracy)}
            </Text>
          </Fragment>
        );
      })}
      {endPoints.map((point, index) => (
        <Text
          key={point.session.id}
          {...labelProps}
          x={point.x}
          y={CHART_HEIGHT - 4}
          textAnchor={anchors[index]}>
          {formatTick(point)}
        </Text>
      ))}
      {points.length > 1 && (
        <Polyline
          points={points.map(({x, y}) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={palette.primary.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {points.map(({session, kind, x, y}) => (
        <ChartMarker key={session.id} kind={kind} x={x} y={y} />
      ))}
    </Svg>
  );
}
