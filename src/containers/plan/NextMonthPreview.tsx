import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../types/api';
import { formatMonth } from '../../utils/planProgress';

interface NextMonthPreviewProps {
  nextMonth: Schemas['NextMonth'];
  /** Runs the four outcomes together, to leave room for the prices. */
  isCompact?: boolean;
}

/** The member's own next plan: what it keeps, and where its four weeks lead. */
export function NextMonthPreview({ nextMonth, isCompact }: NextMonthPreviewProps): ReactElement {
  return (
    <Card isLead style={styles.card}>
      <AppText variant="label" color="accentText" role="heading">
        Your {formatMonth(nextMonth)}
      </AppText>
      {isCompact ? (
        <AppText variant="strong">{nextMonth.outcomes.join('. ')}.</AppText>
      ) : (
        <View role="list">
          {nextMonth.outcomes.map((outcome, index) => (
            <View key={outcome} role="listitem" style={styles.row}>
              <AppText variant="caption" color="textSecondary" style={styles.week}>
                Week {index + 1}
              </AppText>
              <AppText variant="strong" style={styles.text}>
                {outcome}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Icon source={CircleCheck} size={18} color="success" />
        <AppText variant="small" color="textSecondary" style={styles.text}>
          You keep: {nextMonth.kept.join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: 2 },
  week: { minWidth: 48 },
  text: { flex: 1 },
});
