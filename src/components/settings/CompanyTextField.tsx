import { useState } from 'react';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import type { TextFieldProps } from '@/components/common/TextField';
import { getCompanyTextError, type CompanyTextKey } from '@/domain/companyForms';
import { useCompanyBinding } from '@/hooks/settings/useCompanyBinding';

interface CompanyTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  field: CompanyTextKey;
}

/** Hides its error while it has the focus, because a half-typed value is always invalid. */
export function CompanyTextField({ field, ...textFieldProps }: CompanyTextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AutosaveTextField
      {...textFieldProps}
      binding={useCompanyBinding(field)}
      getError={(text) => (isFocused ? undefined : getCompanyTextError(field, text))}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
