import type { ContentFields } from './documents';
import { isBlank } from './text';

/** The name of each text field of the document row, on screen and in print. */
export const TEXT_FIELD_LABELS = {
  title: 'Title',
  projectName: 'Project name',
  siteAddress: 'Site address',
  client: 'Client',
  principalContractor: 'Principal contractor',
  scope: 'Scope of work',
  highRiskWorkOther: 'Other high-risk work',
  complianceOwner: 'Who ensures compliance',
  complianceMethod: 'How compliance is ensured',
  controlReviewOwner: 'Who reviews the controls',
  controlReviewMethod: 'How the controls are reviewed',
  workersConsulted: 'Workers consulted',
  emergencyNumber: 'Emergency number',
  firstAider: 'First aider',
  assemblyPoint: 'Assembly point',
  nearestHospital: 'Nearest hospital',
  rescuePlan: 'Rescue plan',
} as const satisfies Partial<Record<keyof ContentFields, string>>;

export type TextFieldKey = keyof typeof TEXT_FIELD_LABELS;

export const PROJECT_FIELD_KEYS = [
  'title',
  'projectName',
  'siteAddress',
  'client',
  'principalContractor',
  'scope',
] as const;

export const MONITORING_FIELD_KEYS = [
  'complianceOwner',
  'complianceMethod',
  'controlReviewOwner',
  'controlReviewMethod',
] as const;

export const SWMS_FIELD_KEYS = [...MONITORING_FIELD_KEYS, 'workersConsulted'] as const;

export const EMERGENCY_SITE_FIELD_KEYS = ['firstAider', 'assemblyPoint', 'nearestHospital'] as const;

export const EMERGENCY_CONTACT_FIELD_KEYS = ['emergencyNumber', ...EMERGENCY_SITE_FIELD_KEYS] as const;

export const EMERGENCY_FIELD_KEYS = [...EMERGENCY_CONTACT_FIELD_KEYS, 'rescuePlan'] as const;

/** Returns a `[label, text]` pair for each of `fieldKeys`. */
export function listLabeledTexts(fields: ContentFields, fieldKeys: readonly TextFieldKey[]): [string, string][] {
  return fieldKeys.map((fieldKey) => [TEXT_FIELD_LABELS[fieldKey], fields[fieldKey]]);
}

/** Returns the names that belong to one job, and that would be wrong in the text of another. */
export function listJobTerms(fields: ContentFields): string[] {
  const { projectName, siteAddress, client, principalContractor, assemblyPoint, nearestHospital } = fields;
  return [projectName, siteAddress, client, principalContractor, assemblyPoint, nearestHospital].filter(
    (term) => !isBlank(term),
  );
}
