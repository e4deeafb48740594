import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { colors, radii } from '../config/theme';
import { useScanPhotoUri } from '../hooks/useScanPhotoUri';

interface ScanPhotoProps {
  scanId: string;
  style?: StyleProp<ViewStyle>;
}

/** A scan's photo, covering its box. */
export function ScanPhoto({ scanId, style }: ScanPhotoProps): ReactElement {
  const { uri, reportImageError } = useScanPhotoUri(scanId);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null && <Icon source={ImageOff} color="textCaption" />}
      {uri ? <Image source={{ uri }} onError={reportImageError} style={styles.image} /> : null}
    </View>
  );
}

/** A scan's photo as the picture of a StateView. */
export function ScanPhotoCard({ scanId }: { scanId: string }): ReactElement {
  return <ScanPhoto scanId={scanId} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { width: 168, height: 210, borderRadius: radii.sheet },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
