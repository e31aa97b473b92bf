import { useEffect, useState } from 'react';

import { parseInterruptedForm, type InterruptedForm } from '@/domain/workforceForms';

import { useDeviceSetting } from '../useDeviceSetting';

/** Keeps the evidence form's fields while a picker is open, because Android can end the app's process meanwhile. */
export function useInterruptedForm(params: InterruptedForm['params']) {
  const [storedValue, setStoredValue] = useDeviceSetting('interruptedEvidenceForm');
  const [restoredDraft] = useState(() => {
    const form = parseInterruptedForm(storedValue);
    const isSameForm = form?.params.workerId === params.workerId && form.params.evidenceId === params.evidenceId;
    return isSameForm ? form.draft : null;
  });

  useEffect(() => {
    // If the removal fails, the form is offered again at the next launch.
    if (restoredDraft) setStoredValue(null).catch(() => undefined);
  }, [restoredDraft, setStoredValue]);

  async function storeDraftDuring<Result>(draft: InterruptedForm['draft'], task: () => Promise<Result>) {
    await setStoredValue(JSON.stringify({ params, draft } satisfies InterruptedForm));
    try {
      return await task();
    } finally {
      await setStoredValue(null);
    }
  }

  return { restoredDraft, storeDraftDuring };
}
