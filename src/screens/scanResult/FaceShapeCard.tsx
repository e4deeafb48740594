import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';

export function FaceShapeCard({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows styles for you"
      onPress={() => onPress()}
      style={styles.button}
    >
      <Card style={styles.card}>
        <Icon source={Scissors} color="accentText" />
        <View style={styles.text}>
          <AppText variant="strong">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            Styles for you
          </AppText>
        </View>
        <Icon source={ChevronRight} size={18} color="textCaption" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '65%' },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
