import Images from 'lucide-react-native/icons/images';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureTiles } from '../../components/FigureTiles';
import { GradientFill } from '../../components/GradientFill';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { colors, radii, spacing } from '../../config/theme';
import { AlignedPhoto } from '../../containers/AlignedPhoto';
import { DayDots } from '../../containers/DayDots';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import type { Report } from './useReport';

const FILE_NAME = 'aglow-30-days.png';

function PictureContent({
  report,
  hasPhotos,
}: {
  report: Report;
  hasPhotos: boolean;
}): ReactElement {
  return (
    <>
      <GradientFill name="leadCard" direction="diagonal" />
      <AppText variant="label" color="accentText">
        My 30 days with Aglow
      </AppText>
      <AppText variant="heading">{report.shareHeadline}</AppText>
      {hasPhotos ? (
        <View style={styles.photos}>
          {report.photos?.map(({ scanId, label }) => (
            <View key={scanId} style={styles.photoColumn}>
              <AlignedPhoto scanId={scanId} style={styles.photo} />
              <AppText variant="caption" color="textSecondary" align="center">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      ) : (
        <DayDots days={report.days} columnCount={10} />
      )}
      <FigureTiles figures={report.figures} />
    </>
  );
}

/** Shows the picture exactly as it will be shared. It holds no score, and photos only by choice. */
export function ShareSheet({ report, onClose }: { report: Report; onClose(): void }): ReactElement {
  const { fileSharing } = useDevice();
  const pictureRef = useRef<View>(null);
  const [hasPhotos, setHasPhotos] = useState(false);
  const share = useAsyncAction(() => fileSharing.sharePicture(pictureRef, FILE_NAME));
  return (
    <Sheet isVisible title="Share your 30 days" onClose={onClose}>
      <View style={styles.frame}>
        {/* Android can only capture a view that is not flattened away. */}
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <PictureContent report={report} hasPhotos={hasPhotos} />
        </View>
      </View>
      {report.photos && (
        <SwitchRow icon={Images} label="Add my photos" isOn={hasPhotos} onChange={setHasPhotos} />
      )}
      {share.error ? (
        <Notice tone="error" message="We couldn't make the picture. Try again." />
      ) : null}
      <Button icon={Share} label="Share picture" isLoading={share.isPending} onPress={share.run} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.leadCard, overflow: 'hidden' },
  picture: { gap: spacing.gap, padding: spacing.card, backgroundColor: colors.background },
  photos: { flexDirection: 'row', gap: spacing.small },
  photoColumn: { flex: 1, gap: spacing.tiny },
  photo: { aspectRatio: 0.9, borderRadius: radii.small },
});
