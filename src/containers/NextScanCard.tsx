import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';

import { Icon } from '../components/Icon';
import { InfoCard } from '../components/InfoCard';
import { Touchable } from '../components/Touchable';
import { useAppSelector } from '../store/hooks';
import { selectDaysUntilNextScan } from '../store/usage/selectors';

function describeNextScan(dayCount: number): { title: string; message: string } {
  if (dayCount === 0) {
    return {
      title: 'Your next scan is open',
      message: 'Use the same spot and light to see what has changed.',
    };
  }
  return {
    title: dayCount === 1 ? 'Next scan tomorrow' : `Next scan in ${dayCount} days`,
    message: 'Skin changes slowly. Your routine does the work.',
  };
}

export function NextScanCard(): ReactElement {
  const navigation = useNavigation();
  const dayCount = useAppSelector(selectDaysUntilNextScan);
  const { title, message } = describeNextScan(dayCount);
  return (
    <Touchable aria-label={title} onPress={() => navigation.navigate('Scan')}>
      <InfoCard
        icon={ScanFace}
        tone={dayCount === 0 ? 'accent' : 'neutral'}
        title={title}
        message={message}
        accessory={<Icon source={ChevronRight} color="textCaption" />}
      />
    </Touchable>
  );
}
