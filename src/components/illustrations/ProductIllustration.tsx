import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PRODUCT_DRAWINGS, type ProductDrawingName } from './productDrawings';

const CAP_COLOR = '#F4E9E1';
const DETAIL_COLOR = '#FFFFFF';

interface ProductIllustrationProps {
  type: ProductDrawingName;
  size?: number;
}

/** A decorative drawing of a product on a tinted tile, hidden from screen readers. */
export const ProductIllustration = memo(function ProductTile({
  type,
  size = 44,
}: ProductIllustrationProps): ReactElement {
  const { color, cap, body, detail } = PRODUCT_DRAWINGS[type];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={color} opacity={0.16} />
        <Path d={cap} fill={CAP_COLOR} />
        <Path d={body} fill={color} />
        <Path d={detail} fill={DETAIL_COLOR} opacity={0.6} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
