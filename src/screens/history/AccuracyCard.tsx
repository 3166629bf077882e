import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/Row';
import {SectionCard} from '../../components/SectionCard';
import type {Session} from '../../domain/session';
import {formatPercent} from '../../utils/format';
import {AccuracyChart} from './AccuracyChart';
import {
  calculateChartPoints,
  CHART_HEIGHT,
  MARKER_KINDS,
} from './chartGeometry';
import {ChartMarker} from './ChartMarker';

const LEGEND_KEYS = {
  regular: 'history.regularSession',
  single: 'history.singleSession',
  abandoned: 'summary.abandoned',
} as const;

interface AccuracyCardProps {
  /** Newest first. */
  readonly sessions: readonly Session[];
}

export function AccuracyCard({sessions}: AccuracyCardProps): ReactElement {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const points = calculateChartPoints(sessions, width);
  const accuracies = points.map(({accuracy}) => accuracy);
  const count = points.length;
  return (
    <SectionCard
      title={t('history.chartTitle')}
      accessory={
        <AppText size="caption" color="secondary">
          {t('history.chartRange', {count})}
        </AppText>
      }>
      <View
        testID="accuracy-chart"
        accessible
        role="img"
        aria-label={t('history.chartSummary', {
          count,
          first: formatPercent(accuracies[0] ?? null),
          latest: formatPercent(accuracies.at(-1) ?? null),
          lowest: formatPercent(Math.min(...accuracies)),
          highest: formatPercent(Math.max(...accuracies)),
        })}
        style={styles.chart}
        // A hidden screen reports a width of 0.
        onLayout={({nativeEvent}) =>
          setWidth(nativeEvent.layout.width || width)
        }>
        {width > 0 && <AccuracyChart points={points} width={width} />}
      </View>
      {points.some(({kind}) => kind !== 'regular') && (
        <Row testID="chart-legend" aria-hidden style={styles.legend}>
          {MARKER_KINDS.map(kind => (
            <Row key={kind} style={styles.legendItem}>
              <Svg width={12} height={12}>
                <ChartMarker kind={kind} x={6} y={6.5} />
              </Svg>
              <AppText size="caption" color="secondary">
                {t(LEGEND_KEYS[kind])}
              </AppText>
            </Row>
          ))}
        </Row>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: {height: CHART_HEIGHT},
  legend: {flexWrap: 'wrap', justifyContent: 'center', columnGap: 12},
  legendItem: {gap: 4},
});
