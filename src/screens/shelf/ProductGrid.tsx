import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import type { Product } from '../../types/api';
import { describeProductUse, sortByRoutineOrder } from '../../utils/products';

interface ProductGridProps {
  products: Product[];
  onPress(productId: string): void;
}

export function ProductGrid({ products, onPress }: ProductGridProps): ReactElement {
  return (
    <Card style={styles.grid}>
      {sortByRoutineOrder(products).map((product) => (
        <Touchable
          key={product.id}
          aria-label={`${product.name}, ${describeProductUse(product)}`}
          onPress={() => onPress(product.id)}
          style={styles.tile}
        >
          <ProductIllustration type={product.type} size={76} />
          <AppText variant="chip" align="center" numberOfLines={3} style={styles.name}>
            {product.name}
          </AppText>
          <AppText
            variant="caption"
            align="center"
            color={product.isPaused && product.slots.length > 0 ? 'gold' : 'textCaption'}
          >
            {describeProductUse(product)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.card,
    paddingHorizontal: spacing.tiny,
  },
  tile: { width: '33.33%', alignItems: 'center', paddingHorizontal: spacing.tiny },
  name: { alignSelf: 'stretch', marginTop: spacing.small },
});
