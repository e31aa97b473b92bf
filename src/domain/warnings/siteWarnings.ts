import type { Finding } from '../approval';
import { getKeys } from '../collections';
import { getVisibleSubstances, type DocumentContent } from '../documents';
import { isBlank } from '../text';

const EMERGENCY_DETAIL_LABELS = {
  emergencyNumber: 'emergency number',
  firstAider: 'first aider',
  assemblyPoint: 'assembly point',
  nearestHospital: 'nearest hospital',
};

const MONITORING_FIELDS = ['complianceOwner', 'complianceMethod', 'controlReviewOwner', 'controlReviewMethod'] as const;

export function findMissingEmergencyDetails({ document, sections }: DocumentContent): Finding[] {
  if (sections.emergency.notApplicable) {
    return [{ message: 'The emergency details are marked not applicable.', target: { stepKey: 'emergency' } }];
  }
  const blankFields = getKeys(EMERGENCY_DETAIL_LABELS).filter((field) => isBlank(document[field]));
  if (blankFields.length === 0) return [];
  return [
    {
      message: 'Emergency details are missing.',
      detail: `No ${blankFields.map((field) => EMERGENCY_DETAIL_LABELS[field]).join(', ')}.`,
      target: { stepKey: 'emergency', fieldKey: blankFields[0] },
    },
  ];
}

export function findSubstancesWithoutSds(content: DocumentContent): Finding[] {
  return getVisibleSubstances(content)
    .filter((substance) => substance.sdsAttachmentId === null)
    .map(({ id, product }) => ({
      message: `“${product}” has no Safety Data Sheet.`,
      target: { stepKey: 'substances', fieldKey: id },
    }));
}

export function findMissingHighRiskWork({ document }: DocumentContent): Finding[] {
  if (document.type !== 'SWMS' || document.highRiskWork.length > 0) return [];
  return [
    { message: 'No high-risk construction work is ticked.', target: { stepKey: 'project', fieldKey: 'highRiskWork' } },
  ];
}

export function findMissingMonitoring({ document }: DocumentContent): Finding[] {
  const fieldKey = MONITORING_FIELDS.find((field) => isBlank(document[field]));
  if (document.type !== 'SWMS' || !fieldKey) return [];
  return [
    {
      message: 'The SWMS does not say who monitors and reviews the controls, and how.',
      target: { stepKey: 'project', fieldKey },
    },
  ];
}
