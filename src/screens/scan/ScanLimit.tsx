import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectLatestScan } from '../../store/scans/slice';
import { selectIsPremium } from '../../store/session/slice';
import { ScanState } from './ScanState';

export function ScanLimit({ dayCount }: { dayCount: number }): ReactElement {
  const navigation = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const scanId = useAppSelector((state) => selectLatestScan(state)?.id);
  return (
    <ScanState
      icon={CalendarClock}
      tone="gold"
      title={`Your next scan is available ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}`}
      message={
        isPremium
          ? "You've used today's three scans. Skin changes over weeks, so you're not missing a thing."
          : 'Skin takes time to change, so one scan a week is free. Premium gives you three a day.'
      }
    >
      {!isPremium && (
        <Button
          icon={Crown}
          label="Scan more with Premium"
          onPress={() => navigation.navigate('Paywall', { reason: 'scans' })}
        />
      )}
      {scanId ? (
        <Button
          variant="secondary"
          label="See my latest scan"
          onPress={() => navigation.dispatch(StackActions.replace('ScanResult', { scanId }))}
        />
      ) : (
        <Button variant="secondary" label="Not now" onPress={navigation.goBack} />
      )}
    </ScanState>
  );
}
