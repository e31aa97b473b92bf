import type { UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/form/FormTextField';
import type { WorkerValues } from '@/domain/workforceForms';

interface WorkerFieldsProps {
  form: UseFormReturn<WorkerValues>;
  autoFocus?: boolean;
}

/** The one-line fields of a worker. They describe someone else, so the phone's own contact card is not suggested. */
export function WorkerFields({ form: { control, setFocus }, autoFocus }: WorkerFieldsProps) {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="e.g. Dana Okafor"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={autoFocus}
        autoComplete="off"
        onNext={() => setFocus('trade')}
      />
      <FormTextField
        control={control}
        name="trade"
        label="Trade"
        placeholder="e.g. Roofer"
        autoComplete="off"
        onNext={() => setFocus('employer')}
      />
      <FormTextField
        control={control}
        name="employer"
        label="Employer"
        placeholder="e.g. Acme Roofing Ltd"
        autoCapitalize="words"
        autoComplete="off"
        onNext={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        placeholder="e.g. 07700 900123"
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
