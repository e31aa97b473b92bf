import type { Finding } from '../approval';
import { getKeys } from '../collections';
import { EMERGENCY_CONTACT_FIELD_KEYS, MONITORING_FIELD_KEYS, TEXT_FIELD_LABELS } from '../documentFields';
import { getVisibleSubstances, type DocumentContent } from '../documents';
import { getProjectDateErrors } from '../projectDates';
import { isBlank } from '../text';

export function findReversedDates({ document }: DocumentContent): Finding[] {
  const errors = getProjectDateErrors(document);
  return getKeys(errors).flatMap((fieldKey): Finding[] => {
    const message = errors[fieldKey];
    return message ? [{ message, target: { stepKey: 'project', fieldKey } }] : [];
  });
}

export function findMissingEmergencyDetails({ document, sections }: DocumentContent): Finding[] {
  if (sections.emergency.notApplicable) {
    return [{ message: 'The emergency details are marked not applicable.', target: { stepKey: 'emergency' } }];
  }
  const blankFields = EMERGENCY_CONTACT_FIELD_KEYS.filter((field) => isBlank(document[field]));
  if (blankFields.length === 0) return [];
  return [
    {
      message: 'Emergency details are missing.',
      detail: `No ${blankFields.map((field) => TEXT_FIELD_LABELS[field].toLowerCase()).join(', ')}.`,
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
  const fieldKey = MONITORING_FIELD_KEYS.find((field) => isBlank(document[field]));
  if (document.type !== 'SWMS' || !fieldKey) return [];
  return [
    {
      message: 'The SWMS does not say who monitors and reviews the controls, and how.',
      target: { stepKey: 'project', fieldKey },
    },
  ];
}
