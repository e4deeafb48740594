import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { FormHeading } from '../../components/forms/FormHeading';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { FormStatus } from '../../containers/FormStatus';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { checkLabel } from '../../store/products/thunks';
import type { LabelCheck } from '../../types/api';
import { validateLabel } from '../../utils/products';
import { LabelField } from './LabelField';
import { describeCoverage, LabelFindings } from './LabelFindings';

export function LabelCheckScreen({ navigation }: StackScreenProps<'LabelCheck'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { text: '' } });
  const [check, setCheck] = useState<LabelCheck | null>(null);
  const { submit, isPending, error } = useFormSubmission(
    form,
    async ({ text }) => {
      Keyboard.dismiss();
      setCheck(await dispatch(checkLabel({ text })));
    },
    {},
  );

  function addToShelf(): void {
    setCheck(null);
    navigation.navigate('ProductForm', { label: form.getValues('text') });
  }

  return (
    <ScrollScreen header={<StackHeader title="Check a label" onBack={navigation.goBack} />}>
      <FormHeading
        title="What's in it?"
        message="Copy the ingredients from the shop's page, or from a photo of the pack."
      />
      <LabelField
        control={form.control}
        name="text"
        label="Ingredients"
        validate={(text) => (text.trim() ? validateLabel(text) : 'Paste the ingredients first.')}
      />
      <FormStatus error={error} />
      <Button label="Check it for me" isLoading={isPending} onPress={submit} />
      {check && (
        <Sheet
          isVisible
          title="What matters for you"
          subtitle={describeCoverage(check)}
          onClose={() => setCheck(null)}
        >
          <LabelFindings check={check} />
          <Button variant="secondary" label="Add to my shelf" onPress={addToShelf} />
        </Sheet>
      )}
    </ScrollScreen>
  );
}
