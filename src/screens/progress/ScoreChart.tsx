import { Fragment, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { colors, fonts } from '../../config/theme';
import { CHART_HEIGHT, computeChartLayout, PLOT, type ScorePoint } from './chartLayout';

const DENSE_POINT_COUNT = 40;
const LABEL = { fontFamily: fonts.medium, fontSize: 11, fill: colors.textSecondary };

interface ScoreChartProps {
  points: ScorePoint[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatTimestamp(timestamp: number): string;
}

function ChartDrawing({
  points,
  formatTimestamp,
  width,
}: Omit<ScoreChartProps, 'summary'> & { width: number }): ReactElement {
  const id = useId();
  const layout = computeChartLayout(points, width, formatTimestamp);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        {/* A flat line has no bounding box, so its gradient uses the chart's coordinates. */}
        <LinearGradient
          id={`${id}line`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={width}
          y2={0}
        >
          <Stop offset="0" stopColor={colors.accent} />
          <Stop offset="1" stopColor={colors.accentEnd} />
        </LinearGradient>
        <LinearGradient id={`${id}area`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {layout.scoreTicks.map(({ score, y }) => (
        <Fragment key={score}>
          <Line x1={PLOT.left} x2={width} y1={y} y2={y} stroke={colors.cardBorder} />
          <Text {...LABEL} x={0} y={y + 4}>
            {score}
          </Text>
        </Fragment>
      ))}
      {layout.timeTicks.map(({ label, x }) => (
        <Text key={x} {...LABEL} x={x} y={CHART_HEIGHT - 5} textAnchor="middle">
          {label}
        </Text>
      ))}
      {points.length > 1 && (
        <>
          <Path d={layout.areaPath} fill={`url(#${id}area)`} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={`url(#${id}line)`}
            strokeWidth={points.length > DENSE_POINT_COUNT ? 1.5 : 3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      {layout.markers.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.background}
          stroke={colors.text}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

export function ScoreChart({ summary, ...drawingProps }: ScoreChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <ChartDrawing {...drawingProps} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
