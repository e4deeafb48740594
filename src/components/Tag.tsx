import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_COLORS, type Tone } from './IconBadge';
import { Pill } from './Pill';

/** A small tinted Pill, for a status at the end of a row. */
export function Tag({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  return <Pill label={label} color={foreground} backgroundColor={background} style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { minHeight: 26, paddingHorizontal: 10 },
});
