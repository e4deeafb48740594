import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Package from 'lucide-react-native/icons/package';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { spacing } from '../../config/theme';
import { ReminderSettings } from '../../containers/ReminderSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import { AboutRows } from './AboutRows';
import { AppLockRow } from './AppLockRow';
import { DeleteDataDialog } from './DeleteDataDialog';
import { EmailRow } from './EmailRow';
import { ErrorLogRow } from './ErrorLogRow';
import { ExportRow, HideScoresRow } from './PrivacyRows';
import { ProfileCard } from './ProfileCard';
import { SettingsRow } from './SettingsRow';
import { SignOutDialog } from './SignOutDialog';
import { SubscriptionRows } from './SubscriptionRows';

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="label" color="textCaption" role="heading" style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement | null {
  const user = useAppSelector(selectUser);
  const isOnline = useAppSelector(selectIsOnline);
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteData' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  if (!user) {
    return null;
  }
  return (
    <ScrollScreen header={<StackHeader title="Settings" onBack={navigation.goBack} />}>
      {!isOnline && <Notice icon={WifiOff} message="You're offline. Reconnect to make changes." />}
      <ProfileCard user={user} onPress={() => navigation.navigate('EditProfile')} />
      <Card style={styles.rows}>
        <SubscriptionRows user={user} onUpgrade={() => navigation.navigate('Paywall')} />
      </Card>

      <SectionTitle title="Your care" />
      <Card style={styles.rows}>
        <SettingsRow
          label="About your skin"
          icon={HeartPulse}
          onPress={() => navigation.navigate('CareProfile')}
        />
        <SettingsRow label="My shelf" icon={Package} onPress={() => navigation.navigate('Shelf')} />
      </Card>

      <SectionTitle title="Reminders" />
      <ReminderSettings />

      <SectionTitle title="Privacy" />
      <Card style={styles.rows}>
        <AppLockRow />
        <HideScoresRow />
        <ExportRow />
      </Card>

      <SectionTitle title="About" />
      <Card style={styles.rows}>
        <AboutRows />
        <ErrorLogRow />
      </Card>

      <SectionTitle title="Account" />
      <Card style={styles.rows}>
        <EmailRow user={user} />
        <SettingsRow label="Sign out" icon={LogOut} onPress={() => setOpenDialog('signOut')} />
        <SettingsRow
          label="Delete my data"
          icon={Trash2}
          tone="error"
          onPress={() => setOpenDialog('deleteData')}
        />
      </Card>

      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteData' && <DeleteDataDialog onClose={closeDialog} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.small, marginLeft: spacing.tiny },
  rows: { paddingVertical: spacing.tiny },
});
