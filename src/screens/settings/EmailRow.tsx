import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import type { User } from '../../types/api';
import { SettingsRow } from './SettingsRow';

export function EmailRow({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const isUnconfirmed = user.email !== null && !user.isEmailConfirmed;
  return (
    <SettingsRow
      label={user.email === null ? 'Add an email' : 'Change email'}
      description={isUnconfirmed ? 'Not confirmed yet' : undefined}
      icon={Mail}
      onPress={() => navigation.navigate('Email')}
    />
  );
}
