import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../config/theme';
import type { Schemas } from '../../types/api';

type Milestone = Schemas['Milestone'];

const GROUPS = [
  { kind: 'skincare', title: 'Skincare' },
  { kind: 'lifestyle', title: 'Lifestyle' },
] as const;
const SYMBOLS = {
  check: { source: CircleDashed, color: 'textSecondary' },
  active: { source: Droplet, color: 'accentText' },
  sun: { source: Sun, color: 'gold' },
  habit: { source: Repeat, color: 'night' },
  yoga: { source: Flower2, color: 'accentText' },
} as const;
const REACHED_SYMBOL = { source: CircleCheck, color: 'success' } as const;

function MilestoneRow({ icon, title, when, isReached }: Milestone): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[title, when, isReached && 'reached'].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Icon {...(isReached ? REACHED_SYMBOL : SYMBOLS[icon])} size={16} />
      <AppText variant="small" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right" style={styles.when}>
        {when}
      </AppText>
    </View>
  );
}

export function Milestones({ milestones }: { milestones: Milestone[] }): ReactElement {
  return (
    <>
      {GROUPS.filter(({ kind }) => milestones.some((milestone) => milestone.kind === kind)).map(
        ({ kind, title }) => (
          <View key={kind} style={styles.group}>
            <AppText variant="label" color="textSecondary" role="heading">
              {title}
            </AppText>
            {milestones
              .filter((milestone) => milestone.kind === kind)
              .map((milestone, index) => (
                <MilestoneRow key={index} {...milestone} />
              ))}
          </View>
        ),
      )}
    </>
  );
}

/** The first milestone of each group, for a folded week. */
export function MilestonePreview({ milestones }: { milestones: Milestone[] }): ReactElement {
  return (
    <View style={styles.preview}>
      {GROUPS.map(({ kind, title }) => {
        const milestone = milestones.find((candidate) => candidate.kind === kind);
        return (
          milestone && (
            <AppText key={kind} variant="caption" color="textSecondary" numberOfLines={1}>
              {title}: {milestone.title}
            </AppText>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flex: 1 },
  when: { maxWidth: '35%' },
  preview: { marginTop: 2 },
});
