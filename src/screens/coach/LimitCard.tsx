import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { sizes, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/slice';
import { selectUsage } from '../../store/usage/slice';

export function LimitCard(): ReactElement {
  const navigation = useNavigation();
  const limit = useAppSelector(selectUsage)?.chatLimit;
  const isPremium = useAppSelector(selectIsPremium);
  if (isPremium) {
    return <Notice icon={Moon} tone="night" message={`You've used today's ${limit} messages.`} />;
  }
  return (
    <Card isLead style={styles.card}>
      <AppText variant="strong" align="center">
        You've used today's {limit} free messages
      </AppText>
      <Button
        label="See Premium"
        icon={Crown}
        onPress={() => navigation.navigate('Paywall', { reason: 'chat' })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gap },
  button: { minHeight: sizes.touchTarget },
});
