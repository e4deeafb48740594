import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/theme';
import { selectIsSupportMode } from '../../store/chat/selectors';
import { modeChosen } from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import type { ChatMessage } from '../../types/api';
import { getVisibleText, isAboutFeelings } from '../../utils/chat';
import { Alternatives } from './Alternatives';
import { CoachBubble } from './Bubbles';
import { ExerciseLink } from './ExerciseLink';
import { ReplyAction } from './ReplyAction';

interface CoachReplyProps {
  reply: ChatMessage;
  isNewest: boolean;
  onReport(replyId: string): void;
  onOpenSupport(): void;
}

export const CoachReply = memo(function Reply({
  reply,
  isNewest,
  onReport,
  onOpenSupport,
}: CoachReplyProps) {
  const dispatch = useAppDispatch();
  const hideScores = useAppSelector((state) => selectUser(state)?.hideScores ?? false);
  const canResume = useAppSelector((state) => isNewest && selectIsSupportMode(state));
  const isReported = reply.reportedAt !== null;
  const text = getVisibleText(reply, hideScores);
  return (
    <View style={styles.row}>
      <CoachBubble>
        <AppText selectable aria-label={`Coach: ${text}`}>
          {text}
        </AppText>
        {reply.exerciseId !== null && <ExerciseLink exerciseId={reply.exerciseId} />}
        {reply.actions.map((action) => (
          <ReplyAction key={action} action={action} reply={reply} isNewest={isNewest} />
        ))}
        {isNewest && <Alternatives questions={reply.alternatives} />}
        {isAboutFeelings(reply) && (
          <Button label="Get support" icon={HeartHandshake} onPress={onOpenSupport} />
        )}
        {canResume && reply.category === 'possible_distress' && (
          <Button
            label="Back to coaching"
            variant="secondary"
            onPress={() => dispatch(modeChosen('coaching'))}
          />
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
