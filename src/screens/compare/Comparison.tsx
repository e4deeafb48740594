import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { radii, spacing } from '../../config/theme';
import { AlignedPhoto } from '../../containers/AlignedPhoto';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { PhotoSlider } from '../../containers/PhotoSlider';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanSummary } from '../../types/api';
import { findMismatch, type Mismatch } from '../../utils/scoreChange';
import { MetricChanges } from './MetricChanges';
import { ScanChooser } from './ScanChooser';
import { ScanPickerSheet } from './ScanPickerSheet';

const SIDES = ['Before', 'After'] as const;
const MODE_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
] as const;

const MISMATCH_MESSAGES: Record<Mismatch, string> = {
  light:
    'The light in these photos is too different to judge a change. Try the same spot next time.',
  pose: 'Your head is at too different an angle to judge a change. Look straight ahead next time.',
  distance: 'These were taken from too different a distance to judge a change.',
  version:
    "We measure more precisely now than for the older scan, so their scores can't be compared.",
};

type Side = (typeof SIDES)[number];

/** `scans` are newest first. It starts with the oldest and the newest, and keeps them in order. */
export function Comparison({ scans }: { scans: ScanSummary[] }): ReactElement | null {
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const [mode, setMode] = useState<'sideBySide' | 'slider'>('sideBySide');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [pickerSide, setPickerSide] = useState<Side | null>(null);

  const chosenScans = scans.filter((scan) => chosenIds.includes(scan.id));
  const [after, before] = chosenScans.length === 2 ? chosenScans : [scans[0], scans.at(-1)];
  if (!before || !after || before === after) {
    return null;
  }
  const pair = { Before: before, After: after };
  const mismatch = findMismatch(before, after);
  const keptScan = pickerSide === 'Before' ? after : before;

  return (
    <>
      <ChipGroup isCentered label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'slider' ? (
        <PhotoSlider beforeScanId={before.id} afterScanId={after.id} />
      ) : (
        <View accessible role="img" aria-label="Your two photos, side by side" style={styles.row}>
          {SIDES.map((side) => (
            <AlignedPhoto key={side} scanId={pair[side].id} style={styles.photo} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        {SIDES.map((side) => (
          <ScanChooser
            key={side}
            side={side}
            scan={pair[side]}
            onPress={() => setPickerSide(side)}
          />
        ))}
      </View>
      {mismatch && <Notice tone="gold" message={MISMATCH_MESSAGES[mismatch]} />}
      <OfflineNotice message="You're offline. Photos from another phone appear once you reconnect." />
      {!areScoresHidden && <MetricChanges before={before} after={after} />}
      {!areScoresHidden && !mismatch && (
        <Notice message="Light and angle move scores a little. We only call it a change when it is larger than that." />
      )}
      {pickerSide && (
        <ScanPickerSheet
          scans={scans.filter((scan) => scan !== keptScan)}
          selectedId={pair[pickerSide].id}
          onClose={() => setPickerSide(null)}
          onPick={(scanId) => {
            setChosenIds([scanId, keptScan.id]);
            setPickerSide(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
  photo: { flex: 1, aspectRatio: 0.68, borderRadius: radii.card },
});
