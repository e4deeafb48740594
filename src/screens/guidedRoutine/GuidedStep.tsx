import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EntryAnimation } from '../../components/EntryAnimation';
import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import { TaskPicture } from '../../containers/tasks/TaskPicture';
import { useTaskContent } from '../../containers/tasks/useTaskContent';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Voice } from '../../hooks/useVoice';
import type { DatedTask } from '../../utils/routines';
import { StepTimer } from './StepTimer';

const PICTURE_HEIGHT_FRACTION = 0.22;

interface GuidedStepProps {
  task: DatedTask;
  position: string;
  voice: Voice;
}

export function GuidedStep({ task, position, voice: { speak } }: GuidedStepProps): ReactElement {
  const { title, how, why, habit } = useTaskContent(task);
  const pictureSize = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  const instruction = `${title}. ${how ?? ''}`;
  useAnnouncement(`${position}. ${instruction}`);
  useEffect(() => speak(instruction), [speak, instruction]);

  return (
    <EntryAnimation style={styles.step}>
      <View style={styles.centred}>
        <TaskPicture task={task} size={pictureSize} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="accentText" align="center">
          {position}
        </AppText>
        <AppText variant="title" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{how}</AppText>
      </View>
      {habit?.timerSeconds ? <StepTimer seconds={habit.timerSeconds} speak={speak} /> : null}
      {why ? <Notice message={why} /> : null}
    </EntryAnimation>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.screen, paddingTop: spacing.gap },
  centred: { alignItems: 'center' },
  text: { gap: spacing.small },
});
