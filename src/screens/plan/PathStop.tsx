import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { colors, radii, spacing } from '../../config/theme';

const MARKER_SIZE = 32;
const MARKER_TOP = 16;
const PATH_INDENT = MARKER_SIZE + 10;

export type StopStatus = 'past' | 'current' | 'future';

interface PathStopProps {
  /** Absent for the stop that ends the path. */
  weekIndex?: number;
  status: StopStatus;
  children: ReactNode;
}

/** A card beside its marker, with the line that leads to the next stop. */
export function PathStop({ weekIndex, status, children }: PathStopProps): ReactElement {
  const isEnd = weekIndex === undefined;
  return (
    <View style={[styles.stop, !isEnd && styles.spaced]}>
      {!isEnd && <View style={[styles.line, status === 'past' && styles.pastLine]} />}
      <View aria-hidden style={styles.marker}>
        {status === 'current' && <GradientFill direction="diagonal" />}
        {isEnd ? (
          <Icon source={Flag} size={16} color={status === 'current' ? 'onAccent' : 'gold'} />
        ) : (
          <AppText
            variant="strong"
            color={status === 'current' ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {weekIndex}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { paddingLeft: PATH_INDENT },
  spaced: { paddingBottom: spacing.gap },
  marker: {
    position: 'absolute',
    top: MARKER_TOP,
    left: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.tabBar,
    overflow: 'hidden',
  },
  line: {
    position: 'absolute',
    top: MARKER_TOP + MARKER_SIZE,
    bottom: -MARKER_TOP,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.track,
  },
  pastLine: { backgroundColor: colors.accent },
});
