import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '../../components/GradientFill';
import { Portrait, type LookName } from '../../components/illustrations/Portrait';

const MIN_HEIGHT = 150;
// Below this window height one portrait would be cropped to its eyes, so three share the width.
const SINGLE_PORTRAIT_WINDOW_HEIGHT = 780;
const GROUP_LOOKS: LookName[] = ['fade', 'bun', 'waves'];

/** Takes the height that the offers leave free, and fades out under the title. */
export function PaywallHero(): ReactElement {
  const isTall = useWindowDimensions().height >= SINGLE_PORTRAIT_WINDOW_HEIGHT;
  const minHeight = useSafeAreaInsets().top + MIN_HEIGHT;
  return (
    <View style={[styles.hero, { minHeight }]}>
      {isTall ? (
        <Portrait crop="face" style={styles.portrait} />
      ) : (
        GROUP_LOOKS.map((look) => <Portrait key={look} look={look} style={styles.portrait} />)
      )}
      <View style={styles.fade}>
        <GradientFill name="fadeToBackground" direction="vertical" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, flexDirection: 'row', marginBottom: -24 },
  portrait: { flex: 1 },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '36%' },
});
