import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { InfoCard } from '../../components/InfoCard';
import { Sheet } from '../../components/Sheet';

interface HabitSheetProps {
  title: string;
  how: string;
  why: string;
  onClose(): void;
}

export function HabitSheet({ title, how, why, onClose }: HabitSheetProps): ReactElement {
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <InfoCard icon={Hand} title="How" message={how} />
      <InfoCard icon={Sparkles} tone="gold" title="Why" message={why} />
    </Sheet>
  );
}
