import { useController, type UseFormReturn } from 'react-hook-form';

import { DateField } from '@/components/common/DateField';
import { FormTextField } from '@/components/form/FormTextField';
import type { JobDetails } from '@/domain/drafts';
import { useCompany } from '@/hooks/useCompany';

import { DocumentTypeField } from './DocumentTypeField';

export function JobDetailsFields({ form: { control, setFocus } }: { form: UseFormReturn<JobDetails> }) {
  const { dateFormat } = useCompany();
  const { field: type } = useController({ control, name: 'type' });
  const { field: startDate, fieldState: startDateState } = useController({ control, name: 'startDate' });
  return (
    <>
      <DocumentTypeField value={type.value} onChange={type.onChange} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Flat roof repair"
        autoComplete="off"
        onNext={() => setFocus('projectName')}
      />
      <FormTextField
        control={control}
        name="projectName"
        label="Project name"
        placeholder="e.g. Mill Lane Primary"
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => setFocus('siteAddress')}
      />
      <FormTextField
        control={control}
        name="siteAddress"
        label="Site address"
        placeholder="e.g. 12 Mill Lane, Leeds"
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => setFocus('client')}
      />
      <FormTextField
        control={control}
        name="client"
        label="Client"
        placeholder="e.g. Northfield Academy Trust"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <DateField
        label="Start date"
        value={startDate.value}
        onChange={startDate.onChange}
        dateFormat={dateFormat}
        error={startDateState.error?.message}
      />
    </>
  );
}
