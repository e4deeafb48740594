import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../config/theme';

interface SupportLinkProps {
  label?: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function SupportLink({
  label = 'Need support now?',
  onPress,
  style,
}: SupportLinkProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.link, style]}>
      <Icon source={HeartHandshake} size={16} color="accentText" />
      <AppText variant="chip" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
