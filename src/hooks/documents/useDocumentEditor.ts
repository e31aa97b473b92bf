import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useOverlay } from '@/components/overlay/useOverlay';
import type { HazardEntry } from '@/domain/hazards';
import type { SectionEntry } from '@/domain/sections';
import type { SignOffFields } from '@/domain/signOff';
import { updateContentFields, updateSection, type EditableFields } from '@/services/documents/editFields';
import { setActionDone, updateHazard, type HazardFields } from '@/services/documents/editHazards';
import { updateSignOffFields } from '@/services/documents/editSignOff';

import type { FieldBinding } from '../useAutosave';
import { useRunService, type Service } from '../useRunService';
import { useServiceContext } from '../useServiceContext';
import { useShowError } from '../useShowError';
import { DOCUMENT_LIST_KEY, getDetailsQuery, getHazardsQuery } from './documentQueries';

/** Returns stable functions that edit one document, and that tell the user when an edit clears signatures. */
export function useDocumentEditor(documentId: string) {
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const runService = useRunService();
  const showError = useShowError();
  const { showToast } = useOverlay();

  return useMemo(() => {
    const detailsKey = getDetailsQuery(context.database, documentId).queryKey;
    const hazardsKey = getHazardsQuery(context.database, documentId).queryKey;
    const countSignatures = () => queryClient.getQueryData(detailsKey)?.signatures.length;

    async function reportClearedSignatures<Result>(edit: () => Promise<Result>): Promise<Result> {
      const previousCount = countSignatures() ?? 0;
      const result = await edit();
      if ((countSignatures() ?? previousCount) < previousCount) {
        showToast({ message: 'Signatures were cleared because what was signed has changed.', tone: 'info' });
      }
      return result;
    }

    /** Binds any value that is part of `DocumentDetails`. */
    function bindValue<Value>(
      fieldKey: string,
      storedValue: Value,
      write: (value: Value) => Promise<unknown>,
    ): FieldBinding<Value> {
      const save = (value: Value) =>
        reportClearedSignatures(async () => {
          await write(value);
          await queryClient.invalidateQueries({ queryKey: detailsKey });
          void queryClient.invalidateQueries({ queryKey: DOCUMENT_LIST_KEY });
        });
      return { key: `${documentId}/${fieldKey}`, storedValue, save };
    }

    // Replacing one cached row avoids reading some 200 hazards again.
    function cacheHazard(updated: HazardEntry): void {
      queryClient.setQueryData(hazardsKey, (hazards) =>
        hazards?.map((hazard) => (hazard.id === updated.id ? updated : hazard)),
      );
    }

    return {
      bindValue,

      bindField: <Field extends keyof EditableFields>(fields: EditableFields, field: Field) =>
        bindValue(field, fields[field], (value) => updateContentFields(context, documentId, { [field]: value })),

      bindSignOffField: <Field extends keyof SignOffFields>(fields: SignOffFields, field: Field) =>
        bindValue(field, fields[field], (value) => updateSignOffFields(context, documentId, { [field]: value })),

      bindSection: <Field extends 'body' | 'notApplicable'>(section: SectionEntry, field: Field) =>
        bindValue(`sections/${section.sectionKey}/${field}`, section[field], (value) =>
          updateSection(context, documentId, section.sectionKey, { [field]: value }),
        ),

      bindHazardField: <Field extends keyof HazardFields>(hazard: HazardEntry, field: Field) =>
        bindValue(`hazards/${hazard.id}/${field}`, hazard[field], (value) =>
          updateHazard(context, hazard, { [field]: value }).then(cacheHazard),
        ),

      bindActionDone: (hazard: HazardEntry) =>
        bindValue(`hazards/${hazard.id}/actionDone`, hazard.actionDone, (value) =>
          setActionDone(context, hazard, value).then(cacheHazard),
        ),

      /** Like `runService`. Use it inside `useAction`, which reports a failure. */
      runEdit: <Args extends unknown[], Result>(service: Service<Args, Result>, ...args: Args) =>
        reportClearedSignatures(() => runService(service, ...args)),

      /** Starts an edit that may be repeated in quick succession, and reports its failure. */
      startEdit: <Args extends unknown[]>(service: Service<Args, unknown>, ...args: Args): void => {
        reportClearedSignatures(() => runService(service, ...args)).catch((error: unknown) =>
          showError('Not saved', error),
        );
      },
    };
  }, [context, documentId, queryClient, runService, showError, showToast]);
}

export type DocumentEditor = ReturnType<typeof useDocumentEditor>;
