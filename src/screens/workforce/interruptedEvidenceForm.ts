import { parseInterruptedForm } from '@/domain/workforceForms';
import type { RootStackParamList } from '@/navigation/types';

/** Returns the route of the evidence form whose picker was open when the app's process ended. */
export function getInterruptedEvidenceRoute(storedValue: string | null): RootStackParamList['EvidenceForm'] | null {
  return parseInterruptedForm(storedValue)?.params ?? null;
}
