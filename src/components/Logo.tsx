import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Logo(): ReactElement {
  return (
    <View accessible role="img" aria-label="Aglow" style={styles.logo}>
      <Icon source={Sunrise} size={26} color="accent" />
      <AppText variant="heading" style={styles.name}>
        aglow
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  name: { fontFamily: fonts.extraBold, fontSize: 23 },
});
