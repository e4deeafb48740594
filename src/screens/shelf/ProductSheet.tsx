import { useCallback, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { useLoadedData } from '../../hooks/useLoadedData';
import { selectIsOnline } from '../../store/environment/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeProduct, checkLabel } from '../../store/products/thunks';
import type { Product } from '../../types/api';
import { describeError } from '../../utils/errorMessages';
import { describeProductUse, PRODUCT_TYPES } from '../../utils/products';
import { describeCoverage, LabelFindings } from './LabelFindings';

interface ProductSheetProps {
  product: Product;
  onEdit(): void;
  onClose(): void;
}

/** A shelf product with the check of its label, which follows the current profile and shelf. */
export function ProductSheet({ product, onEdit, onClose }: ProductSheetProps): ReactElement {
  const { id, name, type, label, slots } = product;
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const loadCheck = useCallback(
    () => dispatch(checkLabel({ text: label, name, type, productId: id })),
    [dispatch, id, label, name, type],
  );
  const { data: check, error, reload } = useLoadedData(isOnline ? loadCheck : null);
  const shouldAvoid = type !== 'prescription' && check?.findings[0]?.level === 'avoid';

  function keepOffRoutine(): void {
    void dispatch(changeProduct(id, { name, type, label, slots: [] }));
    onClose();
  }

  function renderCheck(): ReactElement {
    if (check) {
      return <LabelFindings check={check} />;
    }
    if (!isOnline) {
      return <Notice message="Reconnect to see what its label means for you." />;
    }
    return error ? (
      <Notice tone="error" message={describeError(error)}>
        <Button variant="text" label="Try again" onPress={reload} />
      </Notice>
    ) : (
      <Spinner size="large" />
    );
  }

  return (
    <Sheet
      isVisible
      title={name}
      subtitle={
        (check && describeCoverage(check)) ??
        `${PRODUCT_TYPES[type].label} · ${describeProductUse(product)}`
      }
      picture={<ProductIllustration type={type} size={52} />}
      onClose={onClose}
    >
      {renderCheck()}
      {shouldAvoid && slots.length > 0 && (
        <Button label="Keep it off my routine" onPress={keepOffRoutine} />
      )}
      <Button variant="secondary" label="Edit product" onPress={onEdit} />
    </Sheet>
  );
}
