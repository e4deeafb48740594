import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { colors, radii, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden, selectUser } from '../../store/session/slice';
import type { ScanDetails } from '../../types/api';
import { MARK_STYLES, MeasuredPhoto, type MeasurementLayer } from './MeasuredPhoto';

const ASPECT_RATIO = 1.02;

const VIEW_LAYERS = {
  Marks: ['marks'],
  Jawline: ['jawLine'],
  Symmetry: ['midline', 'featurePairs'],
  Photo: [],
} satisfies Record<string, MeasurementLayer[]>;

type ViewName = keyof typeof VIEW_LAYERS;

function MarkLegend({ scan }: { scan: ScanDetails }): ReactElement {
  const kinds = new Set(scan.findings?.marks.map((mark) => mark.kind));
  return (
    <View style={styles.legend}>
      {[...kinds].map((kind) => (
        <View key={kind} style={styles.legendEntry}>
          <View style={[styles.legendRing, { borderColor: colors[MARK_STYLES[kind].color] }]} />
          <AppText variant="caption">{MARK_STYLES[kind].label}</AppText>
        </View>
      ))}
    </View>
  );
}

/** The member's face, with a choice of what to draw on it. */
export function FaceLayers({ scan }: { scan: ScanDetails }): ReactElement {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const isMinor = useAppSelector((state) => selectUser(state)?.isMinor);
  const hasMarks = Boolean(scan.findings?.marks.length);
  const [viewName, setViewName] = useState<ViewName>(
    hasMarks && !areScoresHidden && !isMinor ? 'Marks' : 'Photo',
  );
  const viewNames = (Object.keys(VIEW_LAYERS) as ViewName[]).filter(
    (name) => hasMarks || name !== 'Marks',
  );
  const isLightEven = scan.conditions?.isLightEven;

  return (
    <View>
      <MeasuredPhoto
        scan={scan}
        layers={VIEW_LAYERS[viewName]}
        aspectRatio={ASPECT_RATIO}
        style={styles.photo}
      />
      {scan.conditions && (
        <Pill
          label={isLightEven ? 'Even light' : 'Side light'}
          icon={isLightEven ? CircleCheck : Contrast}
          iconColor={isLightEven ? 'success' : 'gold'}
          backgroundColor="scrim"
          style={styles.light}
        />
      )}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.views}>
        <View role="radiogroup" aria-label="Show on my photo" style={styles.viewRow}>
          {viewNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isOnPhoto
              isSelected={name === viewName}
              onPress={() => setViewName(name)}
            />
          ))}
        </View>
      </ScrollView>
      {viewName === 'Marks' && <MarkLegend scan={scan} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.leadCard },
  light: { position: 'absolute', top: 10, right: 10 },
  views: { position: 'absolute', left: 0, right: 0, bottom: 6 },
  viewRow: { flexDirection: 'row', gap: 6, paddingHorizontal: 10 },
  legend: {
    position: 'absolute',
    top: 10,
    left: 10,
    padding: spacing.small,
    borderRadius: radii.small,
    backgroundColor: colors.scrim,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendRing: { width: 12, height: 12, borderWidth: 1.5, borderRadius: radii.capsule },
});
