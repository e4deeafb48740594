import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconSource;
  label: string;
  description: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkCard({
  icon,
  label,
  description,
  style,
  onPress,
}: LinkCardProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={style}
    >
      <Card style={styles.card}>
        <Icon source={icon} color="accentText" />
        <View style={styles.text}>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <Icon source={ChevronRight} size={18} color="textCaption" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
