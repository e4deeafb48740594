import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplets from 'lucide-react-native/icons/droplets';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconSource } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import { FaceShapeCard } from '../../containers/FaceShapeCard';
import { selectTimeZone } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden, selectUser } from '../../store/session/slice';
import type { ScanDetails, Schemas } from '../../types/api';
import { formatDate, getLocalDate } from '../../utils/calendar';
import type { Metric } from '../../utils/scoreChange';
import { FaceLayers } from './FaceLayers';
import { MetricSheet } from './MetricSheet';
import { ScoreTile } from './ScoreTile';

const MEASURED_METRICS: Metric[] = ['skinClarity', 'jawline', 'symmetry'];
const ALL_METRICS: Metric[] = [...MEASURED_METRICS, 'potentialScore'];

const FOCUS_AREAS: Record<Schemas['FocusArea'], { title: string; icon: IconSource }> = {
  skin: { title: 'Skin', icon: Droplets },
  jawline: { title: 'Jawline', icon: ScanFace },
  puffiness: { title: 'Puffiness', icon: Moon },
  symmetry: { title: 'Symmetry', icon: FlipHorizontal2 },
  habits: { title: 'Habits', icon: CalendarCheck },
};

export function ResultContent({ scan }: { scan: ScanDetails }): ReactElement {
  const isMinor = useAppSelector((state) => selectUser(state)?.isMinor);
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const strengths = scan.findings?.strengths.join(' ');
  const scanDate = getLocalDate(scan.createdAt, useAppSelector(selectTimeZone));
  const [openMetric, setOpenMetric] = useState<Metric | null>(null);
  const improvements = [...scan.improvements].sort(
    (first, second) => first.priority - second.priority,
  );

  return (
    <>
      <FaceLayers scan={scan} />
      {scan.findings && <AppText variant="section">{scan.findings.summary}</AppText>}
      <View style={styles.tiles}>
        {(areScoresHidden ? MEASURED_METRICS : ALL_METRICS).map((metric) => (
          <ScoreTile
            key={metric}
            scan={scan}
            metric={metric}
            isScoreHidden={areScoresHidden}
            onPress={() => setOpenMetric(metric)}
          />
        ))}
        <FaceShapeCard scan={scan} />
      </View>
      {scan.findings?.hasBeard && (
        <Notice message="Your beard hides your jaw, so Jawline describes the beard's outline." />
      )}
      {isMinor && (
        <Notice
          tone="success"
          icon={Sprout}
          message="Your face is still growing, so its shape, jawline and symmetry will keep changing by themselves. That's completely normal."
        />
      )}
      <AppText variant="section" role="heading" style={styles.heading}>
        Where to focus
      </AppText>
      {improvements.map(({ area, note }) => (
        <Card key={note} style={styles.improvement}>
          <IconRow {...FOCUS_AREAS[area]} message={note} />
        </Card>
      ))}
      {strengths ? (
        <>
          <AppText variant="section" role="heading" style={styles.heading}>
            Going well
          </AppText>
          <Notice tone="success" icon={CircleCheck} message={strengths} />
        </>
      ) : null}
      <AppText variant="caption" color="textCaption" align="center">
        Scanned on {formatDate(scanDate, 'd MMMM yyyy')}
      </AppText>

      {openMetric && (
        <MetricSheet scan={scan} metric={openMetric} onClose={() => setOpenMetric(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  heading: { marginTop: spacing.tiny },
  improvement: { padding: spacing.gap },
});
