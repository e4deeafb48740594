import Columns2 from 'lucide-react-native/icons/columns-2';
import Flower2 from 'lucide-react-native/icons/flower-2';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { spacing } from '../../config/theme';
import { NextMonthPreview } from '../../containers/plan/NextMonthPreview';
import type { PaywallReason } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPlan } from '../../store/plans/selectors';

const BENEFITS: { icon: IconSource; text: string; reasons: PaywallReason[] }[] = [
  { icon: ScanFace, text: 'Three scans a day, and new plans', reasons: ['scans', 'plans'] },
  { icon: Flower2, text: 'The full face yoga library', reasons: ['yoga'] },
  { icon: MessageCircle, text: '200 coach messages a day', reasons: ['chat'] },
  { icon: Columns2, text: 'Before and after comparisons', reasons: ['compare'] },
];

/** A member with a plan sees their next month, and others the list. `reason` picks the bold text. */
export function BenefitList({ reason }: { reason?: PaywallReason }): ReactElement {
  const nextMonth = useAppSelector((state) => selectPlan(state)?.nextMonth);
  const isReason = (reasons: PaywallReason[]) => reason !== undefined && reasons.includes(reason);
  if (nextMonth) {
    return (
      <>
        <NextMonthPreview nextMonth={nextMonth} isCompact />
        <AppText variant="small" color="textSecondary">
          {BENEFITS.map(({ text, reasons }) => (
            <AppText
              key={text}
              variant={isReason(reasons) ? 'chip' : 'small'}
              color={isReason(reasons) ? 'text' : 'textSecondary'}
            >
              {text}.{' '}
            </AppText>
          ))}
        </AppText>
      </>
    );
  }
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ icon, text, reasons }) => (
        <View key={text} role="listitem" style={styles.row}>
          <Icon source={icon} color="accentText" />
          <AppText variant={isReason(reasons) ? 'strong' : 'body'} style={styles.text}>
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
