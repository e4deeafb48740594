import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useScanLabel } from '../../hooks/useScanLabel';
import type { ScanSummary } from '../../types/api';

interface ScanChooserProps {
  side: 'Before' | 'After';
  scan: ScanSummary;
  onPress(): void;
}

export function ScanChooser({ side, scan, onPress }: ScanChooserProps): ReactElement {
  const label = useScanLabel(scan);
  return (
    <Touchable
      aria-label={`${side}: ${label}. Choose another scan`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <AppText variant="label" color="textCaption">
            {side}
          </AppText>
          <AppText variant="strong">{label}</AppText>
        </View>
        <Icon source={ChevronDown} size={18} color="textCaption" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  text: { flex: 1 },
});
