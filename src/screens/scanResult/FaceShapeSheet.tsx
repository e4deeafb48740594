import Glasses from 'lucide-react-native/icons/glasses';
import Scissors from 'lucide-react-native/icons/scissors';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { Sheet } from '../../components/Sheet';
import type { ScanDetails } from '../../types/api';
import { FACE_SHAPES } from './faceShapes';
import { MeasuredPhoto, SHEET_PHOTO_ASPECT_RATIO } from './MeasuredPhoto';

interface FaceShapeSheetProps {
  scan: ScanDetails;
  onClose(): void;
}

export function FaceShapeSheet({ scan, onClose }: FaceShapeSheetProps): ReactElement | null {
  if (!scan.faceShape) {
    return null;
  }
  const { label, description, hair, beard, glasses } = FACE_SHAPES[scan.faceShape];
  return (
    <Sheet isVisible title={label} onClose={onClose}>
      <MeasuredPhoto scan={scan} layers={['faceOutline']} aspectRatio={SHEET_PHOTO_ASPECT_RATIO} />
      <AppText>{description}</AppText>
      <IconRow icon={Scissors} title="Hair" message={hair} />
      <IconRow icon={UserRound} title="Beard, if you grow one" message={beard} />
      <IconRow icon={Glasses} title="Glasses" message={glasses} />
      <AppText variant="caption" color="textCaption">
        No shape is better than another, and many faces sit between two. Wear what you like.
      </AppText>
    </Sheet>
  );
}
