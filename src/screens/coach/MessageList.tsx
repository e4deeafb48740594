import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { spacing } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { loadOlderMessages } from '../../store/chat/historyThunks';
import { selectConversation } from '../../store/chat/selectors';
import {
  selectHasOlderMessages,
  selectIsSending,
  type OutgoingMessage,
} from '../../store/chat/slice';
import { selectTimeZone, selectToday } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ChatMessage } from '../../types/api';
import {
  countDaysBetween,
  formatDate,
  getLocalDate,
  type CalendarDate,
} from '../../utils/calendar';
import { MemberBubble } from './Bubbles';
import { CoachReply } from './CoachReply';
import { OutgoingBubble } from './OutgoingBubble';
import { TypingIndicator } from './TypingIndicator';
import { useReplyScroll } from './useReplyScroll';

type ListMessage = ChatMessage | OutgoingMessage;

function formatDay(date: CalendarDate, today: CalendarDate): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    formatDate(date, isThisYear ? 'EEEE d MMMM' : 'd MMMM yyyy')
  );
}

interface MessageListProps {
  onReport(replyId: string): void;
  onOpenSupport(): void;
}

/** Inverted: index 0 is the newest message, at the bottom, and the end is the oldest. */
export function MessageList({ onReport, onOpenSupport }: MessageListProps): ReactElement {
  const dispatch = useAppDispatch();
  const messages = useAppSelector(selectConversation);
  const isSending = useAppSelector(selectIsSending);
  const hasOlder = useAppSelector(selectHasOlderMessages);
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const olderPage = useAsyncAction(() => dispatch(loadOlderMessages()));
  const { listRef, onListLayout, onReplyLayout } = useReplyScroll<ListMessage>(isSending);

  function renderBubble(message: ListMessage): ReactElement {
    if ('status' in message) {
      return <OutgoingBubble message={message} onOpenSupport={onOpenSupport} />;
    }
    if (message.role === 'user') {
      return <MemberBubble text={message.text} />;
    }
    return (
      <CoachReply
        reply={message}
        isNewest={message === messages[0]}
        onReport={onReport}
        onOpenSupport={onOpenSupport}
      />
    );
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ListMessage>): ReactElement {
    const date = getLocalDate(item.createdAt, timeZone);
    const olderMessage = messages[index + 1];
    const startsDay = !olderMessage || getLocalDate(olderMessage.createdAt, timeZone) !== date;
    const isReply = 'role' in item && item.role === 'coach';
    return (
      <View onLayout={isReply && index === 0 ? onReplyLayout : undefined} style={styles.row}>
        {startsDay && (
          <AppText variant="caption" color="textCaption" align="center" role="heading">
            {formatDay(date, today)}
          </AppText>
        )}
        {renderBubble(item)}
      </View>
    );
  }

  function renderOlderPageState(): ReactElement | null {
    if (olderPage.error !== null) {
      const label = "Couldn't load earlier messages. Try again";
      return <Button variant="text" label={label} onPress={olderPage.run} />;
    }
    return olderPage.isPending ? <Spinner /> : null;
  }

  return (
    <FlatList
      ref={listRef}
      onLayout={onListLayout}
      inverted
      aria-label="Conversation"
      tabIndex={0}
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={isSending ? <TypingIndicator /> : null}
      ListHeaderComponentStyle={styles.row}
      ListFooterComponent={hasOlder ? renderOlderPageState() : null}
      ListFooterComponentStyle={styles.row}
      onEndReached={() => hasOlder && olderPage.error === null && olderPage.run()}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` puts a short conversation at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
  },
  row: { gap: spacing.gap, paddingVertical: 6 },
});
