import { useState, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/slice';
import type { FaceShape, ScanDetails } from '../../types/api';
import { getSuggestedStyles } from '../../utils/styleCatalogue';
import { SectionHeading } from './SectionHeading';
import { StyleCarousel } from './StyleCarousel';
import { createNecklinePath } from './tryOn';
import { TryOnPhoto } from './TryOnPhoto';

function Neckline({ scan: { id, geometry } }: { scan: ScanDetails }): ReactElement | null {
  const [isShown, setIsShown] = useState(false);
  if (!geometry) {
    return null;
  }
  if (!isShown) {
    return (
      <Button
        variant="secondary"
        label="Try a neckline on my photo"
        onPress={() => setIsShown(true)}
      />
    );
  }
  const path = createNecklinePath(geometry);
  return (
    <>
      <TryOnPhoto scanId={id} label="A beard neckline on your photo" focus="neck">
        <Path d={path} fill="none" stroke={colors.scrim} strokeWidth={3} strokeLinecap="round" />
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.4}
          strokeDasharray={[4, 3]}
        />
      </TryOnPhoto>
      <AppText color="textSecondary">
        Shave below this line. It's a guide, so check it by touch: two fingers above your Adam's
        apple, curving up behind your jaw.
      </AppText>
    </>
  );
}

interface BeardSectionProps {
  shapes: FaceShape[];
  scan: ScanDetails | null;
}

/** A minor sees beard advice only after asking for it. */
export function BeardSection({ shapes, scan }: BeardSectionProps): ReactElement {
  const isMinor = useAppSelector((state) => selectUser(state)?.isMinor);
  const [hasAsked, setHasAsked] = useState(false);
  if (isMinor && !hasAsked) {
    return (
      <Button variant="text" label="Show facial hair styles" onPress={() => setHasAsked(true)} />
    );
  }
  return (
    <>
      <SectionHeading title="Beards, if you grow one" />
      <StyleCarousel label="Beards" items={getSuggestedStyles(shapes, 'beards')} />
      {scan && <Neckline scan={scan} />}
    </>
  );
}
