import { Controller, type UseFormReturn } from 'react-hook-form';

import { Field } from '@/components/common/Field';
import { FormTextField } from '@/components/form/FormTextField';
import type { HazardText } from '@/domain/hazards';

import { AtRiskChips } from './AtRiskChips';
import { CategoryField } from './CategoryField';
import { CONTROLS_FIELD_TEXT, HARM_FIELD_TEXT } from './fieldText';

interface HazardFormFieldsProps {
  form: UseFormReturn<HazardText>;
  autoFocus: boolean;
}

/** The fields of a custom hazard, in a document or in the library. */
export function HazardFormFields({ form: { control, setFocus }, autoFocus }: HazardFormFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Hazard title"
        placeholder="e.g. Nesting gulls on the roof"
        autoFocus={autoFocus}
        onNext={() => setFocus('harm')}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="harm" {...HARM_FIELD_TEXT} multiline minHeight={72} />
      <Field label="Who is at risk">
        <Controller
          control={control}
          name="atRisk"
          render={({ field }) => <AtRiskChips values={field.value} onChange={field.onChange} />}
        />
      </Field>
      <FormTextField control={control} name="controls" {...CONTROLS_FIELD_TEXT} multiline />
    </>
  );
}
