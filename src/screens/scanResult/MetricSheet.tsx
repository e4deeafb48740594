import Anchor from 'lucide-react-native/icons/anchor';
import Calculator from 'lucide-react-native/icons/calculator';
import Ruler from 'lucide-react-native/icons/ruler';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanDetails } from '../../types/api';
import type { Metric } from '../../utils/scoreChange';
import { MeasuredPhoto, SHEET_PHOTO_ASPECT_RATIO } from './MeasuredPhoto';
import { METRIC_EXPLANATIONS } from './metricExplanations';
import { describeScoreParts, hasZoneAverage } from './scoreParts';

interface MetricSheetProps {
  scan: ScanDetails;
  metric: Metric;
  onClose(): void;
}

export function MetricSheet({ scan, metric, onClose }: MetricSheetProps): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const { label, layers, measured, canChange, cannotChange } = METRIC_EXPLANATIONS[metric];
  const threshold = scan.changeThresholds?.[metric];
  const hasZoneScores = metric === 'skinClarity' && !areScoresHidden && hasZoneAverage(scan);
  const parts = areScoresHidden ? null : describeScoreParts(scan, metric);
  return (
    <Sheet
      isVisible
      title={areScoresHidden ? label : `${label} · ${scan[metric]}`}
      onClose={onClose}
    >
      <MeasuredPhoto
        scan={scan}
        layers={hasZoneScores ? [...layers, 'zoneScores'] : layers}
        aspectRatio={SHEET_PHOTO_ASPECT_RATIO}
      />
      <IconRow icon={Ruler} title="What we measured" message={measured} />
      {parts ? (
        <IconRow icon={Calculator} tone="gold" title="How it adds up" message={parts} />
      ) : null}
      <IconRow icon={Sprout} tone="success" title="What can change it" message={canChange} />
      <IconRow icon={Anchor} tone="night" title="What stays the same" message={cannotChange} />
      {threshold && !areScoresHidden ? (
        <AppText variant="caption" color="textCaption">
          No two photos are alike, so a change of under {threshold} points counts as about the same.
        </AppText>
      ) : null}
    </Sheet>
  );
}
