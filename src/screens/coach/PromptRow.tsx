import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../config/theme';
import { selectPrompts } from '../../store/chat/selectors';
import { useAppSelector } from '../../store/hooks';

interface PromptRowProps {
  isDisabled: boolean;
  onChoose(prompt: string): void;
}

export function PromptRow({ isDisabled, onChoose }: PromptRowProps): ReactElement | null {
  const prompts = useAppSelector(selectPrompts);
  if (prompts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      // New suggestions come first, so the row starts again from its leading edge.
      key={prompts[0]}
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {prompts.map((prompt) => (
        <Chip
          key={prompt}
          label={prompt}
          isDisabled={isDisabled}
          onPress={() => onChoose(prompt)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.screen, marginBottom: -spacing.tiny },
  row: { gap: spacing.small, paddingHorizontal: spacing.screen },
});
