import Cake from 'lucide-react-native/icons/cake';
import type { ReactElement } from 'react';

import { Dialog } from '../../components/Dialog';

interface BirthYearDialogProps {
  birthYear: number;
  currentYear: number;
  onConfirm(): void;
  onCancel(): void;
}

/** Catches a slip. It is the same for every age, so it does not hint at the minimum. */
export function BirthYearDialog({
  birthYear,
  currentYear,
  onConfirm,
  onCancel,
}: BirthYearDialogProps): ReactElement {
  return (
    <Dialog
      isVisible
      icon={Cake}
      title={`Born in ${birthYear}?`}
      message={`That makes you ${currentYear - birthYear} this year. It can't be changed later.`}
      confirmButton={{ label: "Yes, that's right", onPress: onConfirm }}
      cancelLabel="Change year"
      onCancel={onCancel}
    />
  );
}
