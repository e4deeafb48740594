import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Portrait, type LookName } from '../../components/illustrations/Portrait';
import { colors, radii } from '../../config/theme';

const LOOK_NAMES: LookName[] = ['coils', 'glasses', 'headscarf', 'beard', 'bob'];
const PORTRAIT_SIZE = 52;

export function PortraitRow(): ReactElement {
  return (
    <View style={styles.row}>
      {LOOK_NAMES.map((look) => (
        <View key={look} style={styles.ring}>
          <Portrait look={look} crop="face" style={styles.portrait} />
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
