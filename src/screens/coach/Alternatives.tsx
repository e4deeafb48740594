import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import { selectIsInputBlocked } from '../../store/chat/selectors';
import { useAppSelector } from '../../store/hooks';
import { useSendMessage } from './useSendMessage';

/** The questions that the member may have meant. Each is sent with one tap. */
export function Alternatives({ questions }: { questions: string[] }): ReactElement | null {
  const send = useSendMessage();
  const isBlocked = useAppSelector(selectIsInputBlocked);
  if (questions.length === 0 || isBlocked) {
    return null;
  }
  return (
    <View style={styles.list}>
      <AppText variant="caption" color="textSecondary">
        Did you mean…?
      </AppText>
      {questions.map((question) => (
        <Touchable
          key={question}
          aria-label={`Did you mean: ${question}`}
          onPress={() => send(question)}
        >
          <Card style={styles.card}>
            <AppText variant="chip" style={styles.question}>
              {question}
            </AppText>
            <Icon source={ChevronRight} size={16} color="accentText" />
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.tiny },
  card: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  question: { flexGrow: 1, flexShrink: 1 },
});
