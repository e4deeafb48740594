import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientFill } from '../../components/GradientFill';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../config/theme';
import type { User } from '../../types/api';

const AVATAR_SIZE = 56;

interface ProfileCardProps {
  user: User;
  onPress(): void;
}

export function ProfileCard({ user, onPress }: ProfileCardProps): ReactElement {
  const [initial = ''] = user.displayName ?? '';
  return (
    <Touchable
      aria-label="Edit profile"
      accessibilityHint={[user.displayName, user.email].join(' ')}
      onPress={() => onPress()}
    >
      <Card isLead style={styles.card}>
        <View style={styles.avatar}>
          <GradientFill direction="diagonal" />
          <AppText variant="heading" color="onAccent">
            {initial.toUpperCase()}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="section" numberOfLines={2}>
            {user.displayName}
          </AppText>
          {user.email !== null && (
            <AppText variant="small" color="textSecondary" numberOfLines={2}>
              {user.email}
            </AppText>
          )}
        </View>
        <IconBadge icon={Pencil} size={36} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
