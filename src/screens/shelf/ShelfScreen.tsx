import Plus from 'lucide-react-native/icons/plus';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { InfoCard } from '../../components/InfoCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { spacing } from '../../config/theme';
import { OfflineNotice } from '../../containers/OfflineNotice';
import { RestoreState } from '../../containers/RestoreState';
import type { StackScreenProps } from '../../navigation/routes';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppSelector } from '../../store/hooks';
import { selectProducts } from '../../store/products/selectors';
import { selectHasDownloadedProducts } from '../../store/products/slice';
import { ProductGrid } from './ProductGrid';
import { ProductSheet } from './ProductSheet';

const EMPTY_SHELF_TYPES = ['cleanser', 'serum', 'moisturiser', 'sunscreen'] as const;

export function ShelfScreen({ navigation, route }: StackScreenProps<'Shelf'>): ReactElement {
  const products = useAppSelector(selectProducts);
  const hasDownloaded = useAppSelector(selectHasDownloadedProducts);
  const isOnline = useAppSelector(selectIsOnline);
  const openProduct = products.find(({ id }) => id === route.params?.productId);

  const setOpenProduct = (productId?: string): void => navigation.setParams({ productId });
  const openLabelCheck = (): void => navigation.navigate('LabelCheck');

  function openForm(productId?: string): void {
    setOpenProduct(undefined);
    navigation.navigate('ProductForm', { productId });
  }

  function renderContent(): ReactElement {
    if (products.length > 0) {
      return (
        <>
          <ProductGrid products={products} onPress={setOpenProduct} />
          <InfoCard
            icon={TextSearch}
            title="Thinking of buying something?"
            message="Paste its ingredients and see what matters for you."
          >
            <Button variant="secondary" label="Check a label" onPress={openLabelCheck} />
          </InfoCard>
        </>
      );
    }
    if (!hasDownloaded && isOnline) {
      return <RestoreState />;
    }
    return (
      <StateView
        illustration={
          <View style={styles.pictures}>
            {EMPTY_SHELF_TYPES.map((type) => (
              <ProductIllustration key={type} type={type} size={68} />
            ))}
          </View>
        }
        title="Use what you already own"
        message="Add your products, and your routine will use them by name, in the right order."
      >
        <Button icon={Plus} label="Add my first product" onPress={() => openForm()} />
        <Button variant="text" label="Check a label" onPress={openLabelCheck} />
      </StateView>
    );
  }

  return (
    <ScrollScreen
      header={
        <StackHeader title="My shelf" onBack={navigation.goBack}>
          <IconButton icon={Plus} label="Add a product" onPress={() => openForm()} />
        </StackHeader>
      }
    >
      <OfflineNotice message="You're offline. Changes are saved and will sync later." />
      {renderContent()}
      {openProduct && (
        <ProductSheet
          product={openProduct}
          onEdit={() => openForm(openProduct.id)}
          onClose={() => setOpenProduct(undefined)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: spacing.small },
});
