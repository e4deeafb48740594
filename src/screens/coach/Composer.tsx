import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import chatLimits from '../../config/chatLimits.generated.json';
import { colors, fonts, MAX_FONT_SCALE, radii, sizes, spacing } from '../../config/theme';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectIsInputBlocked, selectIsSupportMode } from '../../store/chat/selectors';
import { selectChosenMode, selectIsSending } from '../../store/chat/slice';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { countCharacters } from '../../utils/chat';
import { LimitCard } from './LimitCard';
import { PromptRow } from './PromptRow';
import { useSendMessage } from './useSendMessage';

const { maxMessageLength } = chatLimits;
const MIN_COUNTED_LENGTH = maxMessageLength * 0.9;
const MAX_INPUT_HEIGHT = 110;

function CharacterCounter({ characterCount }: { characterCount: number }): ReactElement {
  const isTooLong = characterCount > maxMessageLength;
  useAnnouncement(isTooLong ? 'Your message is too long.' : null);
  return (
    <AppText variant="caption" color={isTooLong ? 'error' : 'textCaption'} align="right">
      {isTooLong && 'Too long to send. '}
      {characterCount.toLocaleString('en-GB')} / {maxMessageLength.toLocaleString('en-GB')}
    </AppText>
  );
}

export function Composer(): ReactElement {
  const navigation = useNavigation();
  const send = useSendMessage();
  const isBlocked = useAppSelector(selectIsInputBlocked);
  const isSupportMode = useAppSelector(selectIsSupportMode);
  const hasAskedToTalk = useAppSelector(selectChosenMode) === 'support';
  const isSending = useAppSelector(selectIsSending);
  const isOnline = useAppSelector(selectIsOnline);
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const characterCount = countCharacters(draft);
  const isTooLong = characterCount > maxMessageLength;
  const canSend = characterCount > 0 && !isTooLong && !isSending && !isBlocked;
  const openPlaceholder = isSupportMode ? "I'm listening" : 'Ask about your routine';

  useEffect(() => {
    if (hasAskedToTalk) {
      inputRef.current?.focus();
    }
  }, [hasAskedToTalk]);

  function sendDraft(): void {
    if (canSend) {
      send(draft.trim());
      setDraft('');
    }
  }

  return (
    <View style={styles.composer}>
      {isBlocked ? <LimitCard /> : <OfflineNotice message="You're offline. Connect to chat." />}
      {!isBlocked && !isSupportMode && isOnline && draft === '' && (
        <PromptRow isDisabled={isSending} onChoose={send} />
      )}
      {characterCount >= MIN_COUNTED_LENGTH && <CharacterCounter characterCount={characterCount} />}
      {isTooLong && !isSupportMode && (
        <Button
          variant="text"
          label="A long label? Open Label check"
          onPress={() => navigation.navigate('LabelCheck')}
        />
      )}
      <View style={[styles.box, isFocused && styles.focused, isTooLong && styles.invalid]}>
        <TextInput
          ref={inputRef}
          aria-label="Message"
          aria-disabled={isBlocked}
          editable={!isBlocked}
          multiline
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={sendDraft}
          submitBehavior="submit"
          enterKeyHint="send"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={isBlocked ? 'Back at midnight' : openPlaceholder}
          placeholderTextColor={colors.textCaption}
          selectionColor={colors.accent}
          style={styles.input}
        />
        <IconButton
          icon={isBlocked ? Lock : ArrowUp}
          variant={isBlocked || isTooLong || isSending ? 'filled' : 'accent'}
          label="Send"
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.small, paddingHorizontal: spacing.screen, paddingTop: spacing.tiny },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 5,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentBorder },
  // The variant shows the disabled state, since a dimmed gradient turns muddy.
  send: { opacity: 1 },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: spacing.gap,
    paddingRight: spacing.tiny,
    paddingTop: spacing.gap,
    paddingBottom: spacing.gap,
    fontFamily: fonts.medium,
    fontSize: 15,
    color: colors.text,
  },
});
