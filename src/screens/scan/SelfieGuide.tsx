import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../../components/illustrations/canvas';
import { Portrait } from '../../components/illustrations/Portrait';
import { Sheet } from '../../components/Sheet';
import { colors, radii, spacing } from '../../config/theme';

interface Example {
  label: string;
  portrait: ComponentProps<typeof Portrait>;
}

const RELAXED_EXPRESSION = { smile: 0.2 };

const GOOD_EXAMPLES: Example[] = [
  { label: 'Even light', portrait: { preset: 'coils', expression: RELAXED_EXPRESSION } },
  { label: 'Straight on', portrait: { preset: 'beard', expression: RELAXED_EXPRESSION } },
  { label: 'Relaxed face', portrait: { preset: 'headscarf', expression: RELAXED_EXPRESSION } },
];

const BAD_EXAMPLES: Example[] = [
  {
    label: 'Dim light',
    portrait: {
      preset: 'bob',
      children: <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={colors.scrim} />,
    },
  },
  {
    label: 'Tilted away',
    portrait: {
      preset: 'waves',
      expression: { gaze: 1, chinLift: 1 },
      style: { transform: [{ scale: 1.35 }, { rotate: '20deg' }] },
    },
  },
  {
    label: 'Too close',
    portrait: { preset: 'bun', style: { transform: [{ scale: 2.5 }, { translateX: 6 }] } },
  },
];

function ExampleRow({ examples, isGood }: { examples: Example[]; isGood: boolean }): ReactElement {
  return (
    <View style={styles.row}>
      {examples.map(({ label, portrait }) => (
        <View key={label} style={styles.example}>
          <View style={styles.frame}>
            <Portrait crop="face" {...portrait} style={[styles.portrait, portrait.style]} />
            <View style={[styles.mark, isGood && styles.goodMark]}>
              <Icon source={isGood ? Check : X} size={14} color="onAccent" strokeWidth={3} />
            </View>
          </View>
          <AppText variant="chip" color="textSecondary" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function SelfieGuide(props: { isVisible: boolean; onClose(): void }): ReactElement {
  return (
    <Sheet title="Selfie guide" {...props}>
      <AppText variant="label" color="success" role="heading">
        Works well
      </AppText>
      <ExampleRow examples={GOOD_EXAMPLES} isGood />
      <AppText variant="label" color="textCaption" role="heading">
        Best avoided
      </AppText>
      <ExampleRow examples={BAD_EXAMPLES} isGood={false} />
      <AppText variant="small" color="textSecondary">
        Glasses, beards and head coverings are fine. Leave filters off, and use the same spot each
        time so that your scans compare fairly.
      </AppText>
      <Button label="Got it" onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  example: { flex: 1, gap: spacing.tiny },
  frame: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
  portrait: { flex: 1 },
  mark: {
    position: 'absolute',
    right: spacing.small,
    bottom: spacing.small,
    padding: spacing.tiny,
    borderRadius: radii.capsule,
    backgroundColor: colors.text,
  },
  goodMark: { backgroundColor: colors.success },
});
