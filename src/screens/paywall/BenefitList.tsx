import Columns2 from 'lucide-react-native/icons/columns-2';
import Flower2 from 'lucide-react-native/icons/flower-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { spacing } from '../../config/theme';
import type { PaywallReason } from '../../navigation/routes';

const BENEFITS: { icon: IconSource; text: string; reasons: PaywallReason[] }[] = [
  { icon: ScanFace, text: 'Three scans a day, and new plans', reasons: ['scans', 'plans'] },
  { icon: Flower2, text: 'The full face yoga library', reasons: ['yoga'] },
  { icon: MessageCircle, text: '200 coach messages a day', reasons: ['chat'] },
  { icon: Columns2, text: 'Before and after comparisons', reasons: ['compare'] },
];

/** The benefit that lifts the limit named by `reason` is in bold. */
export function BenefitList({ reason }: { reason?: PaywallReason }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, text, reasons }) => (
        <View key={text} role="listitem" style={styles.row}>
          <Icon source={icon} color="accentText" />
          <AppText
            variant={reason && reasons.includes(reason) ? 'strong' : 'body'}
            style={styles.text}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
});
