import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { sizes, spacing } from '../../config/theme';
import { selectCanOfferPremium } from '../../store/chat/selectors';
import { modeChosen } from '../../store/chat/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUsage } from '../../store/usage/slice';
import { SupportLink } from './SupportLink';

export function LimitCard(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const limit = useAppSelector(selectUsage)?.chatLimit;
  const canOfferPremium = useAppSelector(selectCanOfferPremium);
  return (
    <Card isLead style={styles.card}>
      <AppText variant="strong" align="center">
        You've used today's {limit} {canOfferPremium ? 'free messages' : 'messages'}
      </AppText>
      {canOfferPremium && (
        <Button
          label="See Premium"
          icon={Crown}
          onPress={() => navigation.navigate('Paywall', { reason: 'chat' })}
          style={styles.button}
        />
      )}
      <SupportLink
        label="I need to talk"
        onPress={() => dispatch(modeChosen('support'))}
        style={styles.talk}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, paddingBottom: 0 },
  button: { minHeight: sizes.touchTarget, marginTop: spacing.small },
  talk: { alignSelf: 'center' },
});
