import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { Portrait } from '../../components/illustrations/Portrait';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { colors, radii, spacing } from '../../config/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { updateProfile } from '../../store/session/profileThunks';
import { describeError } from '../../utils/errorMessages';

const PORTRAIT_HEIGHT_FRACTION = 0.13;
const PRESET_NAMES = ['coils', 'headscarf', 'beard'] as const;

const PHOTO_FACTS = [
  {
    icon: ScanFace,
    title: 'Measured on our own server',
    message:
      "We measure your skin and your face's shape to build your plan. We never use it to identify you.",
  },
  {
    icon: Lock,
    title: 'Stored for you alone',
    message:
      'It stays in your account so that you can compare. It is never shared, sold or used to train AI.',
  },
  {
    icon: Trash2,
    title: 'Yours to delete',
    message: "Delete any scan at any time. We don't keep a photo that we can't measure.",
  },
];

export function PhotoConsent(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const size = useWindowDimensions().height * PORTRAIT_HEIGHT_FRACTION;
  const consent = useAsyncAction(() => dispatch(updateProfile({ photoConsent: true })));
  return (
    <ScrollScreen
      header={<StackHeader title="Face scan" onClose={navigation.goBack} />}
      footer={
        <>
          {consent.error ? <Notice tone="error" message={describeError(consent.error)} /> : null}
          <Button label="Agree and continue" isLoading={consent.isPending} onPress={consent.run} />
          <Button variant="text" label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.portraits}>
          {PRESET_NAMES.map((preset) => (
            <Portrait
              key={preset}
              preset={preset}
              crop="face"
              style={[styles.portrait, { width: size, height: size }]}
            />
          ))}
        </View>
        <AppText variant="title" role="heading" align="center">
          Your photo stays yours
        </AppText>
        <Card style={styles.facts}>
          {PHOTO_FACTS.map((fact) => (
            <IconRow key={fact.title} {...fact} />
          ))}
        </Card>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.card },
  portraits: { flexDirection: 'row', justifyContent: 'center' },
  portrait: {
    marginHorizontal: -spacing.small,
    borderRadius: radii.capsule,
    borderWidth: 3,
    borderColor: colors.background,
  },
  facts: { gap: spacing.card },
});
