import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/forms/FormField';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { PictureChoices } from '../../components/PictureChoices';
import { spacing } from '../../config/theme';
import type { ProductFields } from '../../types/api';
import {
  PRODUCT_TYPES,
  sanitizeProductText,
  validateLabel,
  validateProductName,
} from '../../utils/products';
import { LabelField } from './LabelField';

type ProductType = ProductFields['type'];

/** The type has no default, since it decides how the label is read. */
export type ProductValues = Omit<ProductFields, 'type'> & { type: ProductType | null };

const SLOTS = [
  { slot: 'morning', label: 'Morning', icon: Sunrise },
  { slot: 'night', label: 'Night', icon: Moon },
] as const;

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingTop: spacing.small },
  slots: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});

const TYPE_CHOICES = (Object.keys(PRODUCT_TYPES) as ProductType[]).map((type) => ({
  value: type,
  label: PRODUCT_TYPES[type].label,
  picture: (
    <View style={styles.picture}>
      <ProductIllustration type={type} size={40} />
    </View>
  ),
}));

export function ProductFormFields({ form }: { form: UseFormReturn<ProductValues> }): ReactElement {
  const { control } = form;
  const type = useController({ control, name: 'type', rules: { required: 'Pick its type.' } });
  const { field: slots } = useController({ control, name: 'slots' });

  function changeType(newType: ProductType): void {
    type.field.onChange(newType);
    if (!form.getFieldState('slots').isTouched) {
      slots.onChange(PRODUCT_TYPES[newType].defaultSlots);
    }
  }

  function toggleSlot(slot: ProductFields['slots'][number]): void {
    const otherSlots = slots.value.filter((selectedSlot) => selectedSlot !== slot);
    slots.onChange(slots.value.includes(slot) ? otherSlots : [...otherSlots, slot]);
    slots.onBlur();
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="My foaming cleanser"
        enterKeyHint="done"
        sanitize={sanitizeProductText}
        validate={validateProductName}
      />
      <AppText variant="chip" color="textSecondary">
        Type
      </AppText>
      <PictureChoices
        label="Type"
        choices={TYPE_CHOICES}
        value={type.field.value}
        onChange={changeType}
      />
      {type.fieldState.error && (
        <AppText variant="small" color="error" role="alert">
          {type.fieldState.error.message}
        </AppText>
      )}
      <View>
        <AppText variant="chip" color="textSecondary">
          When do you use it?
        </AppText>
        <View role="group" aria-label="When do you use it?" style={styles.slots}>
          {SLOTS.map(({ slot, ...chipProps }) => (
            <Chip
              key={slot}
              role="checkbox"
              isSelected={slots.value.includes(slot)}
              onPress={() => toggleSlot(slot)}
              {...chipProps}
            />
          ))}
        </View>
        <AppText variant="small" color="textCaption">
          Pick neither to keep it off your routine.
        </AppText>
      </View>
      <LabelField
        control={control}
        name="label"
        label="Ingredients (optional)"
        hint="With these, we can spot what doesn't suit you or clashes."
        validate={validateLabel}
      />
    </>
  );
}
