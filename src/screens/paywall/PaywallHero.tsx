import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill } from '../../components/GradientFill';
import { Portrait } from '../../components/illustrations/Portrait';

const MIN_HEIGHT = 170;

/** Takes the height that the offers leave free, and fades out under the title. */
export function PaywallHero(): ReactElement {
  const minHeight = useSafeAreaInsets().top + MIN_HEIGHT;
  return (
    <View style={[styles.hero, { minHeight }]}>
      <Portrait style={StyleSheet.absoluteFill} />
      <View style={styles.fade}>
        <GradientFill name="fadeToBackground" direction="vertical" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: -24 },
  fade: { position: 'absolute', right: 0, bottom: -1, left: 0, height: '36%' },
});
