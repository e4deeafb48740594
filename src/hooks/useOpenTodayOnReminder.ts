import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from './useDevice';

export function useOpenTodayOnReminder(): void {
  const navigation = useNavigation();
  const { notifications } = useDevice();
  useEffect(
    () =>
      notifications.subscribeToPress(() =>
        navigation.dispatch(
          StackActions.popTo('Tabs', { screen: 'Today', params: { openedAt: Date.now() } }),
        ),
      ),
    [navigation, notifications],
  );
}
