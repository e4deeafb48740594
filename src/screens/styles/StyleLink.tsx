import { useNavigation } from '@react-navigation/native';
import Glasses from 'lucide-react-native/icons/glasses';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import type { IconSource } from '../../components/Icon';
import { LinkCard } from '../../components/LinkCard';
import type { StyleGroup, SuggestedStyle } from '../../utils/styleCatalogue';

function getCardHeading(group: StyleGroup): { label: string; icon: IconSource } {
  switch (group) {
    case 'frames':
      return { label: 'Show your optician', icon: Glasses };
    case 'covered':
      return { label: 'How to wear it', icon: Sparkles };
    case 'brows':
      return { label: 'Show your brow stylist', icon: Sparkles };
    case 'beards':
      return { label: 'Show your barber', icon: Scissors };
    default:
      return { label: 'Show your barber or stylist', icon: Scissors };
  }
}

/** Says why a style suits, and opens its full-screen card. */
export function StyleLink({ item }: { item: SuggestedStyle }): ReactElement {
  const navigation = useNavigation();
  const measurements = Object.entries(item.measurements).slice(0, 2);
  return (
    <>
      <AppText aria-live="polite">{item.reason}</AppText>
      <LinkCard
        {...getCardHeading(item.group)}
        description={measurements.map(([name, value]) => `${name}: ${value}`).join('\n')}
        onPress={() => navigation.navigate('StyleCard', { styleId: item.id })}
      />
    </>
  );
}
