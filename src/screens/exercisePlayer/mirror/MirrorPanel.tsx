import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MovementAnimation } from '../../../components/illustrations/MovementAnimation';
import { MOVEMENTS } from '../../../components/illustrations/movements';
import type { PortraitPresetName } from '../../../components/illustrations/portraitPresets';
import { Pill } from '../../../components/Pill';
import { colors, radii, spacing } from '../../../config/theme';
import { useDevice } from '../../../hooks/useDevice';
import { selectIsInForeground } from '../../../store/environment/slice';
import { useAppSelector } from '../../../store/hooks';
import type { TimelineEntry } from '../../../utils/exerciseTimeline';
import { MOVEMENT_POSES } from '../../../utils/mirror/poses';
import { getHeldMs, isHoldConfirmed } from '../../../utils/mirror/tracking';
import { FaceGuide } from './FaceGuide';
import { MirrorFeedback, type MirrorStatus } from './MirrorFeedback';
import { useTracking } from './useTracking';

const INSET_HEIGHT_FRACTION = 0.11;

interface MirrorPanelProps {
  entry: TimelineEntry;
  isRunning: boolean;
  /** Some step of the workout has a pose. */
  needsRestingFace: boolean;
  preset: PortraitPresetName;
  onRestingFaceTaken(): void;
  /** Called at most once for each entry. */
  onHoldConfirmed(): void;
  onError(error: Error): void;
}

/** The front camera with the step's guide on the face, and the illustration as an inset. */
export function MirrorPanel({
  entry,
  isRunning,
  needsRestingFace,
  preset,
  onRestingFaceTaken,
  onHoldConfirmed,
  onError,
}: MirrorPanelProps): ReactElement {
  const { MirrorView } = useDevice();
  const isInForeground = useAppSelector(selectIsInForeground);
  const insetSize = Math.round(useWindowDimensions().height * INSET_HEIGHT_FRACTION);
  const { movement } = entry.step;
  const pose = MOVEMENT_POSES[movement];
  const stepKey = entry.startMs;
  const { tracking, frameSize, handleReading } = useTracking({ isRunning, stepKey, pose });
  const { isDim, latestDetection, restingFace } = tracking;
  const heldMs = getHeldMs(tracking, stepKey);
  const hasHeld = heldMs > 0;
  // Hands over the face hide it from the detector, and are no error.
  const isFaceLost = tracking.isFaceMissing && !(isRunning && MOVEMENTS[movement].gesture);

  const reportRestingFace = useEffectEvent(onRestingFaceTaken);
  useEffect(() => {
    if (restingFace) {
      reportRestingFace();
    }
  }, [restingFace]);

  const reportHold = useEffectEvent(onHoldConfirmed);
  useEffect(() => {
    if (hasHeld) {
      reportHold();
    }
  }, [hasHeld]);

  function getStatus(): MirrorStatus | null {
    if (!isInForeground) {
      return 'background';
    }
    if (!frameSize) {
      return 'starting';
    }
    if (isDim || isFaceLost) {
      return isDim ? 'dim' : 'noFace';
    }
    if (hasHeld) {
      return isHoldConfirmed(tracking, stepKey) ? 'holding' : 'held';
    }
    if (needsRestingFace && !restingFace && !isRunning) {
      return 'takingRestingFace';
    }
    return pose && !restingFace ? 'needsRestingFace' : null;
  }

  const status = getStatus();
  return (
    <View style={[styles.panel, status === 'holding' && styles.confirmed]}>
      {/* Unmounted in the background, so that the system's task snapshot holds no frame. */}
      {isInForeground && (
        <>
          <MirrorView onReading={handleReading} onError={onError} style={StyleSheet.absoluteFill} />
          {latestDetection && frameSize && !isFaceLost && (
            <FaceGuide movement={movement} face={latestDetection.face} frameSize={frameSize} />
          )}
        </>
      )}
      <View style={styles.topRow}>
        <Pill label="Not recorded" icon={Lock} backgroundColor="scrim" style={styles.privacy} />
        <View style={styles.inset}>
          <MovementAnimation
            movement={movement}
            preset={preset}
            size={insetSize}
            isPlaying={isRunning}
          />
        </View>
      </View>
      <View style={styles.feedback}>
        {status && <MirrorFeedback status={status} heldMs={heldMs} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'space-between',
    padding: spacing.small,
    borderRadius: radii.leadCard,
    borderWidth: 3,
    borderColor: colors.track,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  confirmed: { borderColor: colors.success },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  privacy: { flexShrink: 1 },
  inset: {
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  feedback: { alignItems: 'center' },
});
