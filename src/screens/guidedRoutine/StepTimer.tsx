import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';

const REFRESH_INTERVAL_MS = 250;
const END_MESSAGE = "Time's up";

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface StepTimerProps {
  seconds: number;
  speak(text: string): void;
}

/** Counts down to a deadline, so that it stays right while the app is in the background. */
export function StepTimer({ seconds, speak }: StepTimerProps): ReactElement {
  const { haptics } = useDevice();
  const [deadline, setDeadline] = useState<number | null>(null);
  const [secondsLeft, setSecondsLeft] = useState(seconds);
  const hasEnded = secondsLeft === 0;
  useAnnouncement(hasEnded ? END_MESSAGE : null);

  useEffect(() => {
    if (deadline === null) {
      return;
    }
    const interval = setInterval(() => {
      const remaining = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
      setSecondsLeft(remaining);
      if (remaining === 0) {
        setDeadline(null);
        haptics.playSuccess();
        speak(END_MESSAGE);
      }
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadline, haptics, speak]);

  function startTimer(): void {
    setSecondsLeft(seconds);
    setDeadline(Date.now() + seconds * 1000);
  }

  const hasStarted = deadline !== null || hasEnded;
  return (
    <Card isLead style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title" role="timer" style={styles.time}>
          {hasEnded ? END_MESSAGE : formatSeconds(secondsLeft)}
        </AppText>
        <Chip
          icon={hasStarted ? RotateCcw : Timer}
          label={hasStarted ? 'Restart' : 'Start timer'}
          isSelected={!hasStarted}
          onPress={startTimer}
        />
      </View>
      <ProgressBar progress={1 - secondsLeft / seconds} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingTop: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
