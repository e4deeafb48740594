/** What two scans say about a period, in the member's words. */
import type { ScanDetails, Schemas } from '../types/api';
import {
  getScoreChange,
  getZoneChanges,
  isRealChange,
  type Direction,
  type Metric,
  type Mismatch,
  type ZoneChange,
} from './scoreChange';
import { formatSignedNumber } from './text';

export interface ResultRow {
  title: string;
  detail: string;
  direction: Direction;
  /** The signed difference of a real change. Null while scores are hidden. */
  difference: string | null;
}

export interface ScanResults {
  headline: string;
  rows: ResultRow[];
}

export interface ResultOptions {
  areScoresHidden: boolean;
  /** The scores of the face's form that the member may be shown. */
  shapeMetrics: ShapeMetric[];
}

export type ShapeMetric = Extract<Metric, 'jawline' | 'symmetry'>;

const ZONE_NAMES: Record<Schemas['SkinZoneName'], string> = {
  forehead: 'forehead',
  left_cheek: 'left cheek',
  right_cheek: 'right cheek',
  nose: 'nose',
  chin: 'chin',
};
const MISMATCH_CAUSES: Record<Mismatch, string> = {
  version: 'These scans were measured in different ways.',
  light: 'The light differs too much between the photos.',
  pose: 'The angle differs too much between the photos.',
  distance: 'The distance differs too much between the photos.',
};
const WORDS_WITHOUT_SCORES: Record<Direction, string> = {
  up: 'A real change for the better',
  down: 'Lower than at first',
  same: 'About the same',
  unknown: 'Too different to judge',
};

function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "chin", "cheeks and chin" or "forehead, cheeks and chin". */
function joinNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function nameZones(zones: ZoneChange[]): string[] {
  const hasBothCheeks = zones.filter(({ name }) => name.endsWith('cheek')).length === 2;
  const names = zones.map(({ name }) =>
    hasBothCheeks && name.endsWith('cheek') ? 'cheeks' : ZONE_NAMES[name],
  );
  return [...new Set(names)];
}

function getHeadline(direction: Direction, zones: ZoneChange[]): string {
  if (direction !== 'up') {
    return direction === 'down' ? 'Your skin looks less even for now.' : 'Your skin is steady.';
  }
  const names = nameZones(zones.filter((zone) => zone.direction === 'up'));
  if (names.length === 0 || names.length > 2) {
    return 'Your skin is clearer.';
  }
  const verb = names.length > 1 || names[0] === 'cheeks' ? 'are' : 'is';
  return `Your ${joinNames(names)} ${verb} clearer.`;
}

/** One row for the zones that changed, which all follow skin clarity, and one for the rest. */
function createZoneRows(zones: ZoneChange[], areScoresHidden: boolean): ResultRow[] {
  const steadyNames = nameZones(zones.filter((zone) => !isRealChange(zone)));
  const steadyRows = createSteadyRows(steadyNames, 'About the same');
  const changedZones = zones.filter(isRealChange);
  if (!changedZones[0]) {
    return steadyRows;
  }
  const { direction } = changedZones[0];
  const description = direction === 'up' ? 'Clearer' : 'Less even';
  const differences = changedZones.map(
    ({ name, difference }) => `${ZONE_NAMES[name]} ${formatSignedNumber(difference)}`,
  );
  const title = capitalise(joinNames(nameZones(changedZones)));
  const detail = areScoresHidden ? description : `${description}: ${differences.join(', ')}`;
  return [{ title, detail, direction, difference: null }, ...steadyRows];
}

function createSteadyRows(names: string[], detail: string): ResultRow[] {
  return names.length === 0
    ? []
    : [{ title: capitalise(joinNames(names)), detail, direction: 'same', difference: null }];
}

export function describeScanResults(
  first: ScanDetails,
  latest: ScanDetails,
  { areScoresHidden, shapeMetrics }: ResultOptions,
): ScanResults {
  const skin = getScoreChange(first, latest, 'skinClarity');
  if (skin.mismatch) {
    const detail = MISMATCH_CAUSES[skin.mismatch];
    return {
      headline: 'These two photos are too different to judge.',
      rows: [{ title: 'No fair comparison', detail, direction: 'unknown', difference: null }],
    };
  }

  function createScoreRow(metric: Metric, title: string): ResultRow {
    const change = getScoreChange(first, latest, metric);
    const conclusion = isRealChange(change) ? 'a real change' : 'about the same';
    const scores = `${first[metric]} to ${latest[metric]}`;
    return {
      title,
      detail: areScoresHidden ? WORDS_WITHOUT_SCORES[change.direction] : `${scores}, ${conclusion}`,
      direction: change.direction,
      difference:
        isRealChange(change) && !areScoresHidden ? formatSignedNumber(change.difference) : null,
    };
  }

  const zones = getZoneChanges(first, latest);
  const hasChanged = (metric: Metric) => isRealChange(getScoreChange(first, latest, metric));
  return {
    headline: getHeadline(skin.direction, zones),
    rows: [
      createScoreRow('skinClarity', 'Skin clarity'),
      ...createZoneRows(zones, areScoresHidden),
      ...shapeMetrics
        .filter(hasChanged)
        .map((metric) => createScoreRow(metric, capitalise(metric))),
      ...createSteadyRows(
        shapeMetrics.filter((metric) => !hasChanged(metric)),
        'About the same, as expected',
      ),
    ],
  };
}
