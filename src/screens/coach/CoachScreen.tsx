import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { selectIsConversationEmpty } from '../../store/chat/slice';
import { useAppSelector } from '../../store/hooks';
import { CoachHeader } from './CoachHeader';
import { Composer } from './Composer';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';
import { ReportSheet } from './ReportSheet';
import { SupportSheet } from './SupportSheet';

export function CoachScreen(): ReactElement {
  const tabBarClearance = useTabBarClearance();
  const isEmpty = useAppSelector(selectIsConversationEmpty);
  const [isSupportVisible, setIsSupportVisible] = useState(false);
  const [reportedReplyId, setReportedReplyId] = useState<string | null>(null);

  const openSupport = useCallback(() => {
    Keyboard.dismiss();
    setIsSupportVisible(true);
  }, []);
  const openReport = useCallback((replyId: string) => {
    Keyboard.dismiss();
    setReportedReplyId(replyId);
  }, []);

  return (
    <Screen>
      <CoachHeader onOpenSupport={openSupport} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the tab bar, so the bar's clearance slides under it.
        keyboardVerticalOffset={spacing.small - tabBarClearance}
        style={styles.fill}
      >
        <View style={[styles.fill, { paddingBottom: tabBarClearance }]}>
          {isEmpty ? (
            <EmptyConversation />
          ) : (
            <MessageList onReport={openReport} onOpenSupport={openSupport} />
          )}
          <Composer />
        </View>
      </KeyboardAvoidingView>
      <SupportSheet isVisible={isSupportVisible} onClose={() => setIsSupportVisible(false)} />
      {reportedReplyId !== null && (
        <ReportSheet replyId={reportedReplyId} onClose={() => setReportedReplyId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
