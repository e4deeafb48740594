import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { useScanDetails } from '../../hooks/useScanDetails';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDoneScans } from '../../store/scans/slice';
import type { FaceShape } from '../../types/api';
import { getSuggestedStyles, SHAPE_LABELS, STYLE_CATALOGUE } from '../../utils/styleCatalogue';
import { BeardSection } from './BeardSection';
import { FramesSection } from './FramesSection';
import { HairSection } from './HairSection';
import { SectionHeading } from './SectionHeading';
import { StyleCarousel } from './StyleCarousel';

const SHAPE_OPTIONS = (Object.keys(SHAPE_LABELS) as FaceShape[]).map((value) => ({
  value,
  label: SHAPE_LABELS[value],
}));

function formatShape(shape: FaceShape): string {
  return ['heart', 'diamond', 'triangle'].includes(shape) ? `${shape}-shaped` : shape;
}

export function StyleGuideScreen({
  navigation,
  route,
}: StackScreenProps<'StyleGuide'>): ReactElement {
  const scans = useAppSelector(selectDoneScans);
  const summary = scans.find(({ id }) => id === route.params.scanId) ?? scans[0];
  const scan = useScanDetails(summary?.id ?? '') ?? null;
  const [chosenShape, setChosenShape] = useState(route.params.shape);

  const shape = chosenShape ?? summary?.faceShape ?? 'oval';
  const isScannedShape = shape === summary?.faceShape;
  const isBrowsing = chosenShape !== undefined || !isScannedShape;
  const secondShape = isScannedShape ? summary.secondFaceShape : null;
  const shapes = secondShape ? [shape, secondShape] : [shape];
  const { description, aim } = STYLE_CATALOGUE.shapes[shape];
  const shapeNames = shapes.map(formatShape).join(', close to ');

  return (
    <ScrollScreen
      header={
        <StackHeader title="Styles for you" onBack={navigation.goBack}>
          <IconButton
            icon={Bookmark}
            label="Saved styles"
            onPress={() => navigation.navigate('SavedStyles')}
          />
        </StackHeader>
      }
      // A new key scrolls to the top, where the shape chips appear.
      key={String(isBrowsing)}
    >
      {isBrowsing && (
        <ChipGroup
          label="Face shape"
          options={SHAPE_OPTIONS}
          value={shape}
          onChange={setChosenShape}
        />
      )}
      <AppText color="textSecondary">
        {isScannedShape ? `Your face is ${shapeNames}.` : description} These {aim}. Wear what you
        like.
      </AppText>
      <HairSection shapes={shapes} />
      <FramesSection shapes={shapes} scan={scan} />
      <SectionHeading title="Brows" />
      <StyleCarousel label="Brows" items={getSuggestedStyles(shapes, 'brows')} />
      <BeardSection shapes={shapes} scan={scan} />
      {!isBrowsing && (
        <Button
          variant="text"
          label="Browse another face shape"
          onPress={() => setChosenShape(shape)}
        />
      )}
      {!summary && (
        <Button label="Scan to find my shape" onPress={() => navigation.navigate('Scan')} />
      )}
      <AppText variant="caption" color="textCaption" align="center">
        No shape is better than another, and many faces sit between two.
      </AppText>
    </ScrollScreen>
  );
}
