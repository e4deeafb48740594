import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../config/theme';
import { AlignedPhoto } from '../../containers/AlignedPhoto';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { PhotoSlider } from '../../containers/PhotoSlider';
import { useFormatScanDate } from '../../hooks/useFormatScanDate';
import { useAppSelector } from '../../store/hooks';
import { selectAreScoresHidden } from '../../store/session/slice';
import type { ScanSummary } from '../../types/api';
import { MetricChanges } from './MetricChanges';
import { ScanPickerSheet } from './ScanPickerSheet';

const SIDES = ['Before', 'After'] as const;
const MODE_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
] as const;

type Side = (typeof SIDES)[number];

/** `scans` are newest first. It starts with the oldest and the newest, and keeps them in order. */
export function Comparison({ scans }: { scans: ScanSummary[] }): ReactElement | null {
  const formatScanDate = useFormatScanDate();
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
  const keptScan = pickerSide === 'Before' ? after : before;

  return (
    <>
      <ChipGroup isCentered label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <View>
        {mode === 'slider' ? (
          <PhotoSlider beforeScanId={before.id} afterScanId={after.id} />
        ) : (
          <View accessible role="img" aria-label="Your two photos, side by side" style={styles.row}>
            {SIDES.map((side) => (
              <AlignedPhoto key={side} scanId={pair[side].id} style={styles.photo} />
            ))}
          </View>
        )}
        <View style={styles.dates}>
          {SIDES.map((side) => (
            <Touchable
              key={side}
              aria-label={`${side}: ${formatScanDate(pair[side].createdAt)}. Choose another scan`}
              onPress={() => setPickerSide(side)}
              style={styles.dateButton}
            >
              <Pill
                icon={ChevronDown}
                label={formatScanDate(pair[side].createdAt)}
                backgroundColor="sheet"
                style={styles.date}
              />
            </Touchable>
          ))}
        </View>
      </View>
      <OfflineNotice message="You're offline. Photos from another phone appear once you reconnect." />
      {!areScoresHidden && (
        <>
          <MetricChanges before={before} after={after} />
          <Notice message="Light and angle move scores a little. We only call it a change when it is larger than that." />
        </>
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
  dates: {
    position: 'absolute',
    left: spacing.small,
    right: spacing.small,
    bottom: spacing.tiny,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  dateButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  date: { flexDirection: 'row-reverse' },
});
