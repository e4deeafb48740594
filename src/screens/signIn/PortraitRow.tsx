import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Portrait, type PortraitPresetName } from '../../components/illustrations/Portrait';
import { colors, radii } from '../../config/theme';

const PRESET_NAMES: PortraitPresetName[] = ['coils', 'glasses', 'headscarf', 'beard', 'bob'];
const PORTRAIT_SIZE = 52;

export function PortraitRow(): ReactElement {
  return (
    <View style={styles.row}>
      {PRESET_NAMES.map((preset) => (
        <View key={preset} style={styles.ring}>
          <Portrait preset={preset} crop="face" style={styles.portrait} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  ring: {
    marginRight: -12,
    padding: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.background,
  },
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, borderRadius: radii.capsule },
});
