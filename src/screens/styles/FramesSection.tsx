import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { FRAME_DRAWINGS } from '../../components/illustrations/styles/frames';
import { FrameShape } from '../../components/illustrations/styles/FrameShape';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import type { FaceShape, ScanDetails } from '../../types/api';
import {
  getSuggestedStyles,
  STYLE_CATALOGUE,
  type SuggestedStyle,
} from '../../utils/styleCatalogue';
import { SectionHeading } from './SectionHeading';
import { StyleCarousel } from './StyleCarousel';
import { StyleLink } from './StyleLink';
import { createFrameTransform } from './tryOn';
import { TryOnPhoto } from './TryOnPhoto';

const FRAME_VIEW_BOX = '74 150 152 60';
const OTHER_FRAME_REASON = 'Not the usual pick for your shape. If you like it, it suits you.';

/** Returns `suggestedItems`, and then every other frame. */
function listAllFrames(suggestedItems: SuggestedStyle[]): SuggestedStyle[] {
  const otherItems = Object.values(STYLE_CATALOGUE.styles)
    .filter(({ id, group }) => group === 'frames' && !suggestedItems.some((item) => item.id === id))
    .map((item) => ({ ...item, reason: OTHER_FRAME_REASON }));
  return [...suggestedItems, ...otherItems];
}

interface FrameChoiceProps {
  item: SuggestedStyle;
  isSelected: boolean;
  onPress(): void;
}

function FrameChoice({ item, isSelected, onPress }: FrameChoiceProps): ReactElement {
  const drawing = FRAME_DRAWINGS[item.id];
  return (
    <Touchable
      role="radio"
      aria-label={item.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    >
      <Svg width={76} height={30} viewBox={FRAME_VIEW_BOX}>
        {drawing && <FrameShape drawing={drawing} color={colors.text} />}
      </Svg>
      <AppText variant="caption" color="textSecondary" align="center">
        {item.name.replace(' frames', '')}
      </AppText>
    </Touchable>
  );
}

interface FramesSectionProps {
  shapes: FaceShape[];
  scan: ScanDetails | null;
}

export function FramesSection({ shapes, scan }: FramesSectionProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const suggestedItems = getSuggestedStyles(shapes, 'frames');
  const items = listAllFrames(suggestedItems);
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  const drawing = selectedItem && FRAME_DRAWINGS[selectedItem.id];

  if (!scan?.geometry || !drawing) {
    return (
      <>
        <SectionHeading title="Frames" />
        <StyleCarousel label="Frames" items={suggestedItems} />
      </>
    );
  }
  return (
    <>
      <SectionHeading title="Try frames on your photo" />
      <TryOnPhoto scanId={scan.id} label={`${selectedItem.name} on your photo`} focus="eyes">
        <G transform={createFrameTransform(scan.geometry, scan.landmarks)}>
          <FrameShape drawing={drawing} />
        </G>
      </TryOnPhoto>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
        <View role="radiogroup" aria-label="Frames" style={styles.row}>
          {items.map((item) => (
            <FrameChoice
              key={item.id}
              item={item}
              isSelected={item === selectedItem}
              onPress={() => setSelectedId(item.id)}
            />
          ))}
        </View>
      </ScrollView>
      <StyleLink item={selectedItem} />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  row: { flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.screen },
  choice: {
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selectedChoice: { borderColor: colors.accent },
});
