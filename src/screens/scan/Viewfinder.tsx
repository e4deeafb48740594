import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/StackHeader';
import { colors, sizes, spacing } from '../../config/theme';
import { ScanPhoto } from '../../containers/ScanPhoto';
import type { CameraFace, CameraHandle, CameraReading } from '../../device/cameraTypes';
import { useDevice } from '../../hooks/useDevice';
import { selectIsInForeground } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectLatestScan } from '../../store/scans/slice';
import { checkReading, STARTING_CHECKS } from '../../utils/captureChecks';
import { CheckChips, HintPill } from './CaptureFeedback';
import { OvalGuide } from './OvalGuide';
import { PhotoProblemSheet } from './PhotoProblemSheet';
import { SelfieGuide } from './SelfieGuide';
import { ShutterButton } from './ShutterButton';
import type { PhotoSubmission } from './usePhotoSubmission';

interface ViewfinderProps {
  hasPermission: boolean;
  photoSubmission: PhotoSubmission;
  onCameraError(): void;
}

export function Viewfinder({
  hasPermission,
  photoSubmission,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { CameraView, haptics } = useDevice();
  const camera = useRef<CameraHandle>(null);
  const lastScanId = useAppSelector((state) => selectLatestScan(state)?.id);
  const lastPhoto = useAppSelector((state) => selectLatestScan(state)?.conditions);
  const previousFace = useRef<CameraFace | null>(null);
  const isInForeground = useAppSelector(selectIsInForeground);
  const isActive = useIsFocused() && isInForeground;
  const [checks, setChecks] = useState(STARTING_CHECKS);
  const [ovalArea, setOvalArea] = useState<LayoutRectangle | null>(null);
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const [isOverlayVisible, setIsOverlayVisible] = useState(false);

  // A stopped camera's last reading says nothing about what it sees when it restarts.
  if (!isActive && checks !== STARTING_CHECKS) {
    setChecks(STARTING_CHECKS);
  }

  const updateChecks = useCallback(
    (reading: CameraReading) => {
      const nextChecks = checkReading(reading, { previousFace: previousFace.current, lastPhoto });
      previousFace.current = reading.largestFace;
      setChecks((current) => (shallowEqual(current, nextChecks) ? current : nextChecks));
    },
    [lastPhoto],
  );

  function takePhoto(): void {
    const handle = camera.current;
    if (handle) {
      haptics.playLight();
      photoSubmission.submitCapture(() => handle.capturePhoto());
    }
  }

  return (
    <View style={styles.screen}>
      {hasPermission && (
        <CameraView
          ref={camera}
          isActive={isActive}
          onReading={updateChecks}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {lastScanId && isOverlayVisible ? (
        <ScanPhoto scanId={lastScanId} style={[StyleSheet.absoluteFill, styles.lastPhoto]} />
      ) : null}
      <OvalGuide area={ovalArea} isReady={checks.hint === 'ready'} />

      <View style={{ paddingTop: insets.top }}>
        <StackHeader title="Face scan" onClose={navigation.goBack}>
          <IconButton
            icon={CircleQuestionMark}
            label="Selfie guide"
            onPress={() => setIsGuideVisible(true)}
          />
        </StackHeader>
      </View>
      <HintPill hint={checks.hint} />
      <View style={styles.ovalArea} onLayout={(event) => setOvalArea(event.nativeEvent.layout)} />
      <CheckChips checks={checks} />
      <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.card) }]}>
        <IconButton
          icon={ImageIcon}
          label="Choose from gallery"
          disabled={photoSubmission.isBusy}
          onPress={() => photoSubmission.submitGalleryPick()}
        />
        <ShutterButton
          isEnabled={checks.hasOneFace}
          isBusy={photoSubmission.isBusy}
          onPress={takePhoto}
        />
        <View style={styles.sideControl}>
          {lastScanId ? (
            <IconButton
              role="switch"
              aria-checked={isOverlayVisible}
              icon={Layers}
              label="Line up with my last photo"
              variant={isOverlayVisible ? 'accent' : 'filled'}
              onPress={() => setIsOverlayVisible(!isOverlayVisible)}
            />
          ) : null}
        </View>
      </View>

      <SelfieGuide isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
      <PhotoProblemSheet photoSubmission={photoSubmission} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, pointerEvents: 'box-none' },
  lastPhoto: { opacity: 0.35, pointerEvents: 'none' },
  ovalArea: { flex: 1, marginVertical: spacing.gap, pointerEvents: 'none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.card,
    paddingTop: spacing.card,
  },
  sideControl: { width: sizes.touchTarget },
});
