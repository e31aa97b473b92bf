import { useQueryClient } from '@tanstack/react-query';

import { updateCompany, type CompanyFields } from '@/services/settings/editCompany';

import { DOCUMENT_LIST_KEY } from '../documents/documentQueries';
import type { FieldBinding } from '../useAutosave';
import { getCompanyQuery, useCompany } from '../useCompany';
import { useServiceContext } from '../useServiceContext';

export function useCompanyBinding<Field extends keyof CompanyFields>(field: Field): FieldBinding<CompanyFields[Field]> {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const company: CompanyFields = useCompany();
  return {
    key: `company/${field}`,
    storedValue: company[field],
    save: async (value) => {
      await updateCompany(context, { [field]: value });
      await queryClient.invalidateQueries({ queryKey: getCompanyQuery(context.database).queryKey });
      void queryClient.invalidateQueries({ queryKey: DOCUMENT_LIST_KEY });
    },
  };
}
