import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinkCard } from '../components/LinkCard';
import type { ScanSummary } from '../types/api';
import { SHAPE_LABELS } from '../utils/styleCatalogue';

/** Names a scan's face shape, and opens the style guide for it. */
export function FaceShapeCard({ scan }: { scan: ScanSummary }): ReactElement | null {
  const navigation = useNavigation();
  const { id: scanId, faceShape, secondFaceShape } = scan;
  if (!faceShape) {
    return null;
  }
  return (
    <LinkCard
      icon={Scissors}
      label={`${SHAPE_LABELS[faceShape]} face`}
      description={
        secondFaceShape ? `Close to ${secondFaceShape}. Styles for you` : 'Styles for you'
      }
      style={styles.card}
      onPress={() => navigation.navigate('StyleGuide', { scanId })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '65%' },
});
