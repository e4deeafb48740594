import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../config/theme';
import { useScanDetails } from '../hooks/useScanDetails';
import { alignPhoto, type PhotoPlacement, type Size } from '../utils/photoAlignment';
import { ScanPhoto } from './ScanPhoto';

function getPlacementStyle({ rotationRadians, ...rectangle }: PhotoPlacement): ViewStyle {
  return { position: 'absolute', ...rectangle, transform: [{ rotate: `${rotationRadians}rad` }] };
}

interface AlignedPhotoProps {
  scanId: string;
  style: StyleProp<ViewStyle>;
}

export function AlignedPhoto({ scanId, style }: AlignedPhotoProps): ReactElement {
  const geometry = useScanDetails(scanId)?.geometry;
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View onLayout={(event) => setFrame(event.nativeEvent.layout)} style={[styles.frame, style]}>
      {geometry && frame && (
        <ScanPhoto scanId={scanId} style={getPlacementStyle(alignPhoto(geometry, frame))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.sheet, overflow: 'hidden' },
});
