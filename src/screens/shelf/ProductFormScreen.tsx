import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import LIMITS from '../../config/shelfLimits.generated.json';
import { DiscardChangesDialog } from '../../containers/DiscardChangesDialog';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProduct, selectProducts } from '../../store/products/selectors';
import { changeProduct } from '../../store/products/thunks';
import type { ProductFields } from '../../types/api';
import { SHELF_FULL_MESSAGE } from '../../utils/products';
import { ProductFormFields, type ProductValues } from './ProductFormFields';

export function ProductFormScreen({
  navigation,
  route,
}: StackScreenProps<'ProductForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const editedId = route.params?.productId;
  const [productId] = useState(() => editedId ?? createUuid());
  const product = useAppSelector((state) => selectProduct(state, productId));
  const productCount = useAppSelector((state) => selectProducts(state).length);
  const form = useForm<ProductValues>({
    defaultValues: product ?? { name: '', type: null, label: route.params?.label ?? '', slots: [] },
  });
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  // Leaves after the render that lifts the discard guard. A saved label opens its check.
  const checkedId = product?.label ? productId : undefined;
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Shelf', { productId: checkedId });
    }
  }, [isSaved, navigation, checkedId]);

  function saveProduct(fields: ProductFields | null): void {
    void dispatch(changeProduct(productId, fields));
    setIsConfirmingRemoval(false);
    setIsSaved(true);
  }

  const submit = form.handleSubmit(({ name, type, label, slots }) => {
    if (type) {
      saveProduct({ name: name.trim(), type, label: label.trim(), slots });
    }
  });

  const title = editedId ? 'Edit product' : 'Add a product';
  const header = <StackHeader title={title} onBack={navigation.goBack} />;
  if (!product && productCount >= LIMITS.maxProductCount) {
    return (
      <ScrollScreen header={header}>
        <StateView icon={Archive} title="Your shelf is full" message={SHELF_FULL_MESSAGE}>
          <Button label="Back to my shelf" onPress={() => navigation.popTo('Shelf')} />
        </StateView>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <ProductFormFields form={form} />
      <Button label="Save to my shelf" onPress={submit} />
      {editedId ? (
        <Button
          variant="danger"
          label="Remove from my shelf"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      ) : null}
      <Dialog
        isVisible={isConfirmingRemoval}
        title="Remove this product?"
        message="It leaves your shelf, and your routine from today."
        confirmButton={{ label: 'Remove', variant: 'danger', onPress: () => saveProduct(null) }}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
      <DiscardChangesDialog
        hasChanges={form.formState.isDirty && !isSaved}
        message="Your shelf will stay as it was."
      />
    </ScrollScreen>
  );
}
