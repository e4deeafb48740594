import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../components/Icon';
import { colors, radii } from '../config/theme';
import { selectIsOnline } from '../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { getScanPhotoUri } from '../store/scans/photoThunks';

interface ScanPhotoProps {
  scanId: string;
  style?: StyleProp<ViewStyle>;
}

/** A scan's photo, covering its box. An unavailable photo is tried again on reconnect. */
export function ScanPhoto({ scanId, style }: ScanPhotoProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [photo, setPhoto] = useState<{ scanId: string; uri: string | null }>();
  const uri = photo?.scanId === scanId ? photo.uri : undefined;

  useEffect(() => {
    let isCurrent = true;
    void dispatch(getScanPhotoUri(scanId))
      .catch(() => null)
      .then((photoUri) => isCurrent && setPhoto({ scanId, uri: photoUri }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, scanId, isOnline]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null && <Icon source={ImageOff} color="textCaption" />}
      {uri ? (
        <Image
          source={{ uri }}
          onError={() => setPhoto({ scanId, uri: null })}
          style={styles.image}
        />
      ) : null}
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
