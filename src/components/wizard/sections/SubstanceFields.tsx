import Paperclip from 'lucide-react-native/icons/paperclip';
import { useController, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { SelectField } from '@/components/common/SelectField';
import { FormChipGroup } from '@/components/form/FormChipGroup';
import { FormTextField } from '@/components/form/FormTextField';
import type { DocumentDetails } from '@/domain/documents';
import type { SubstanceValues } from '@/domain/substanceForm';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS } from '@/domain/substances';
import { useAddAttachments } from '@/hooks/attachments/useAddAttachments';
import { useAction } from '@/hooks/useAction';

const NO_DATA_SHEET_OPTION = { value: '', label: 'None' };

interface SubstanceFieldsProps {
  form: UseFormReturn<SubstanceValues>;
  details: DocumentDetails;
}

export function SubstanceFields({ form, details }: SubstanceFieldsProps) {
  const { control, setFocus } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="e.g. Bitumen primer"
        onNext={() => setFocus('usage')}
      />
      <FormTextField
        control={control}
        name="usage"
        label="Used for"
        placeholder="e.g. Priming the deck, about 5 litres a day"
        returnKeyType="done"
      />
      <FormChipGroup
        control={control}
        name="ghsClasses"
        label="Hazard classes"
        hint="From the label, or section 2 of the Safety Data Sheet."
        optionLabels={GHS_CLASS_LABELS}
      />
      <FormChipGroup
        control={control}
        name="exposureRoutes"
        label="Exposure routes"
        optionLabels={EXPOSURE_ROUTE_LABELS}
      />
      <FormTextField
        control={control}
        name="controls"
        label="Controls"
        placeholder="e.g. Apply outdoors by roller. Wear nitrile gloves."
        multiline
      />
      <FormTextField
        control={control}
        name="firstAid"
        label="First aid"
        placeholder="e.g. Eyes: rinse with clean water for 15 minutes"
        hint="From section 4 of the Safety Data Sheet."
        multiline
      />
      <DataSheetField form={form} details={details} />
    </>
  );
}

function DataSheetField({ form, details }: SubstanceFieldsProps) {
  const { field } = useController({ control: form.control, name: 'sdsAttachmentId' });
  const addFiles = useAddAttachments(details.document.id);
  const options = details.attachments
    .filter((attachment) => attachment.category === 'SDS')
    .map(({ id, title }) => ({ value: id, label: title }));

  const attach = useAction('Could not add the file', async () => {
    const [attachmentId] = await addFiles('SDS', { multiple: false });
    if (attachmentId) field.onChange(attachmentId);
  });

  return (
    <Field label="Safety Data Sheet">
      {options.length > 0 && (
        <SelectField
          hideLabel
          label="Safety Data Sheet"
          placeholder="Choose an attached sheet"
          options={[...options, NO_DATA_SHEET_OPTION]}
          value={field.value}
          onChange={(attachmentId) => field.onChange(attachmentId || null)}
        />
      )}
      <Button
        label={options.length > 0 ? 'Attach another sheet' : 'Attach a sheet'}
        icon={Paperclip}
        variant="secondary"
        onPress={attach.run}
      />
    </Field>
  );
}
