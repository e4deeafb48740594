import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { RootStackParamList } from './routes';

/** Opens Scan above Home at the moment Profile Setup gives way to the tabs. */
export function useScanAfterSetup(
  navigation: NavigationContainerRefWithCurrent<RootStackParamList>,
  isInSetup: boolean,
  hasProfile: boolean,
): void {
  const wasInSetup = useRef(false);
  useEffect(() => {
    if (wasInSetup.current && hasProfile) {
      navigation.navigate('Scan');
    }
    wasInSetup.current = isInSetup;
  }, [navigation, isInSetup, hasProfile]);
}
