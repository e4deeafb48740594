import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

export const CHART_HEIGHT = 150;
export const PLOT = { top: 12, bottom: CHART_HEIGHT - 26, left: 26 };

const POINT_INSET = 20;
// A narrower axis would make retake noise look like change.
const MIN_SCORE_SPAN = 20;
const MAX_MARKER_COUNT = 12;
const TIME_TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export interface ScorePoint {
  timestamp: number;
  score: number;
  analysisVersion: number | null;
}

export interface ChartLayout {
  linePath: string;
  areaPath: string;
  markers: { x: number; y: number }[];
  scoreTicks: { score: number; y: number }[];
  timeTicks: { label: string; x: number }[];
}

function getScoreDomain(scores: number[]): [number, number] {
  const minimum = Math.floor(Math.min(...scores) / 10) * 10;
  const maximum = Math.min(
    100,
    Math.max(Math.ceil(Math.max(...scores) / 10) * 10, minimum + MIN_SCORE_SPAN),
  );
  return [Math.min(minimum, maximum - MIN_SCORE_SPAN), maximum];
}

/** `points` are oldest first and not empty. A point's x is proportional to its time. */
export function computeChartLayout(
  points: ScorePoint[],
  width: number,
  formatTimestamp: (timestamp: number) => string,
): ChartLayout {
  const startTime = points[0]?.timestamp ?? 0;
  const endTime = points.at(-1)?.timestamp ?? 0;
  const [minScore, maxScore] = getScoreDomain(points.map((point) => point.score));
  const scaleX = scaleLinear([startTime, endTime], [PLOT.left + POINT_INSET, width - POINT_INSET]);
  const scaleY = scaleLinear([minScore, maxScore], [PLOT.bottom, PLOT.top]);
  const positions = points.map((point): [number, number] => [
    scaleX(point.timestamp),
    scaleY(point.score),
  ]);

  const timeTicks = TIME_TICK_FRACTIONS.map((fraction) => {
    const timestamp = startTime + (endTime - startTime) * fraction;
    return { label: formatTimestamp(timestamp), x: scaleX(timestamp) };
  });
  const hasRepeatedLabels = new Set(timeTicks.map((tick) => tick.label)).size < timeTicks.length;
  const endTicks =
    startTime === endTime ? timeTicks.slice(0, 1) : timeTicks.filter((_, index) => index % 3 === 0);

  // Scores of different analysis versions are not comparable, so no line joins them.
  const segments = [...new Set(points.map((point) => point.analysisVersion))].map((version) =>
    positions.filter((_, index) => points[index]?.analysisVersion === version),
  );
  const drawLine = line().curve(curveMonotoneX).digits(1);
  const drawArea = area().y0(PLOT.bottom).curve(curveMonotoneX).digits(1);
  return {
    linePath: segments.map((segment) => drawLine(segment)).join(''),
    areaPath: segments.map((segment) => drawArea(segment)).join(''),
    markers: positions.slice(points.length > MAX_MARKER_COUNT ? -1 : 0).map(([x, y]) => ({ x, y })),
    scoreTicks: [minScore, (minScore + maxScore) / 2, maxScore].map((score) => ({
      score,
      y: scaleY(score),
    })),
    timeTicks: hasRepeatedLabels ? endTicks : timeTicks,
  };
}
