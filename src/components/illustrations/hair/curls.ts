import { CANVAS_WIDTH } from '../canvas';
import type { HairDrawing } from './HairDrawing';

type Point = [x: number, y: number];

interface CurlyShape {
  /** The left half of the silhouette as "x,y" pairs, from the bottom to the top. */
  outline: string;
  /** The left half of the edge around the face, from the top to the bottom. */
  hairline: string;
  curlSize: number;
}

/** Returns a repeatable value from 0 to 1 for `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function parsePoints(text: string): Point[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Point);
}

function reflectPoints(points: Point[]): Point[] {
  return points.map(([x, y]): Point => [CANVAS_WIDTH - x, y]).reverse();
}

function listEdges(polygon: Point[]): [Point, Point][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length] ?? point]);
}

function containsPoint(edges: [Point, Point][], [x, y]: Point): boolean {
  const crossedEdges = edges.filter(
    ([[x1, y1], [x2, y2]]) => y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1),
  );
  return crossedEdges.length % 2 === 1;
}

/** Returns relative arcs along an edge of a clockwise polygon, each bulging outwards. */
function createEdgeArcs([[x1, y1], [x2, y2]]: [Point, Point], curlSize: number): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const arcCount = Math.max(1, Math.round(length / curlSize));
  const step = `${(x2 - x1) / arcCount} ${(y2 - y1) / arcCount}`;
  return Array.from({ length: arcCount }, (_, index) => {
    const radius = (length / arcCount) * (0.54 + 0.2 * getNoise(x1 + y1 + index));
    return `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 0 1 ${step}`;
  }).join('');
}

/** Returns open rings, scattered over the inside of the polygon. */
function createCurlMarks(edges: [Point, Point][], curlSize: number): string {
  const spacing = 6 + 0.62 * curlSize;
  const radius = 0.27 * curlSize;
  const yValues = edges.map(([[, y]]) => y);
  const bottom = Math.max(...yValues);
  const marks: string[] = [];
  for (let row = Math.min(...yValues); row < bottom; row += spacing) {
    for (let column = 0; column < CANVAS_WIDTH; column += spacing) {
      const seed = row * CANVAS_WIDTH + column;
      const x = column + 0.5 * spacing * getNoise(seed);
      const y = row + 0.5 * spacing * getNoise(seed + 1);
      if (containsPoint(edges, [x - radius, y]) && containsPoint(edges, [x + radius, y])) {
        const [start, end] = [0, 4].map((turn) => {
          const angle = 2 * Math.PI * getNoise(seed + 2) + turn;
          return `${Math.round(x + radius * Math.cos(angle))} ${Math.round(
            y + radius * Math.sin(angle),
          )}`;
        });
        marks.push(`M${start}A${radius} ${radius} 0 1 1 ${end}`);
      }
    }
  }
  return marks.join('');
}

/** Returns a symmetric mass of curls with a scalloped edge. */
export function createCurlyHair({
  outline,
  hairline,
  curlSize,
}: CurlyShape): Required<Pick<HairDrawing, 'front' | 'strands'>> {
  const [outer, inner] = [parsePoints(outline), parsePoints(hairline)];
  const polygon = [...outer, ...reflectPoints(outer), ...reflectPoints(inner), ...inner];
  const edges = listEdges(polygon);
  const arcs = edges.map((edge) => createEdgeArcs(edge, curlSize)).join('');
  return { front: `M${outer[0]?.join(' ')}${arcs}Z`, strands: createCurlMarks(edges, curlSize) };
}
