import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { IconBadge, type Tone } from '../../components/IconBadge';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';

interface SettingsRowProps {
  label: string;
  description?: string;
  icon: IconSource;
  tone?: Tone;
  /** Whether the row leaves the app. */
  isExternal?: boolean;
  isLoading?: boolean;
  onPress(): void;
}

export function SettingsRow({
  label,
  description,
  icon,
  tone = 'neutral',
  isExternal = false,
  isLoading = false,
  onPress,
}: SettingsRowProps): ReactElement {
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={description}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconBadge icon={icon} tone={tone} size={36} />
      <View style={styles.text}>
        <AppText variant="strong" color={tone === 'error' ? 'error' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textCaption">
            {description}
          </AppText>
        )}
      </View>
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon source={isExternal ? ExternalLink : ChevronRight} size={18} color="textCaption" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
});
