import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { spacing } from '../../config/theme';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { PhotoSlider } from '../../containers/PhotoSlider';
import type { ReportPhoto } from './useReport';

export function ReportPhotos({ photos }: { photos: [ReportPhoto, ReportPhoto] }): ReactElement {
  return (
    <>
      <View>
        <PhotoSlider beforeScanId={photos[0].scanId} afterScanId={photos[1].scanId} />
        <View style={styles.labels}>
          {photos.map(({ scanId, label }) => (
            <Pill key={scanId} label={label} backgroundColor="sheet" />
          ))}
        </View>
      </View>
      <OfflineNotice message="You're offline. Photos from another phone appear once you reconnect." />
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    position: 'absolute',
    top: spacing.small,
    left: spacing.small,
    right: spacing.small,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
