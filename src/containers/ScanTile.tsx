import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors, radii, spacing } from '../config/theme';
import { useScanLabel } from '../hooks/useScanLabel';
import { useAppSelector } from '../store/hooks';
import { selectAreScoresHidden } from '../store/session/slice';
import type { ScanSummary } from '../types/api';
import { ScanPhoto } from './ScanPhoto';

export const SCAN_COLUMN_COUNT = 4;

interface ScanTileProps {
  scan: ScanSummary;
  isSelected?: boolean;
  onPress(scanId: string): void;
}

/** One cell of a grid of scans. Give the grid's rows `scanGridStyles.row`. */
export const ScanTile = memo(function ScanTileContent({
  scan,
  isSelected = false,
  onPress,
}: ScanTileProps): ReactElement {
  const date = useScanLabel(scan);
  const areScoresHidden = useAppSelector(selectAreScoresHidden);
  const scoreLabel = areScoresHidden ? '' : `, potential ${scan.potentialScore}`;
  return (
    <Touchable
      aria-label={`Scan of ${date}${scoreLabel}${isSelected ? ', selected' : ''}`}
      onPress={() => onPress(scan.id)}
      style={styles.tile}
    >
      <View>
        <ScanPhoto scanId={scan.id} style={[styles.photo, isSelected && styles.selected]} />
        {!areScoresHidden && (
          <View style={styles.score}>
            <AppText variant="chip">{scan.potentialScore}</AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {date}
      </AppText>
    </Touchable>
  );
});

export const scanGridStyles = StyleSheet.create({
  row: { marginHorizontal: -spacing.tiny },
});

const styles = StyleSheet.create({
  tile: { width: `${100 / SCAN_COLUMN_COUNT}%`, gap: spacing.tiny, padding: spacing.tiny },
  photo: { aspectRatio: 0.78, borderRadius: radii.small },
  selected: { borderWidth: 2, borderColor: colors.accent },
  score: {
    position: 'absolute',
    left: spacing.tiny,
    bottom: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.background,
  },
});
