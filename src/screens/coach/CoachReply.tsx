import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/theme';
import type { ChatMessage } from '../../types/api';
import { isCrisisReply } from '../../utils/chat';
import { CoachBubble } from './Bubbles';
import { ExerciseLink } from './ExerciseLink';

interface CoachReplyProps {
  reply: ChatMessage;
  onReport(replyId: string): void;
  onOpenSupport(): void;
}

export const CoachReply = memo(function Reply({ reply, onReport, onOpenSupport }: CoachReplyProps) {
  const isReported = reply.reportedAt !== null;
  return (
    <View style={styles.row}>
      <CoachBubble>
        <AppText selectable aria-label={`Coach: ${reply.text}`}>
          {reply.text}
        </AppText>
        {reply.exerciseId !== null && <ExerciseLink exerciseId={reply.exerciseId} />}
        {isCrisisReply(reply) && (
          <Button label="Get support" icon={HeartHandshake} onPress={onOpenSupport} />
        )}
        {isReported && (
          <AppText variant="caption" color="textSecondary">
            You reported this reply.
          </AppText>
        )}
      </CoachBubble>
      {!isReported && (
        <Touchable
          aria-label="Report this reply"
          onPress={() => onReport(reply.id)}
          style={styles.report}
        >
          <Icon source={Flag} size={15} color="outline" />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  report: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
