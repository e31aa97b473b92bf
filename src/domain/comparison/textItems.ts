import { formatCalendarDate, type CalendarDate, type DateFormat } from '../dates';
import { DOCUMENT_TYPE_LABELS, type DocumentContent, type SafetyDocument } from '../documents';
import { SECTION_LABELS } from '../sections';
import { HIGH_RISK_WORK_LABELS } from '../swms';
import type { ComparableItem } from './compareItems';

export function formatOptionalDate(date: CalendarDate | null, dateFormat: DateFormat): string {
  return date === null ? '' : formatCalendarDate(date, dateFormat);
}

function getProjectFields(document: SafetyDocument, dateFormat: DateFormat): Record<string, string> {
  return {
    Type: DOCUMENT_TYPE_LABELS[document.type],
    Title: document.title,
    'Project name': document.projectName,
    'Site address': document.siteAddress,
    Client: document.client,
    'Principal contractor': document.principalContractor,
    'Scope of work': document.scope,
    'Start date': formatCalendarDate(document.startDate, dateFormat),
    'End date': formatOptionalDate(document.endDate, dateFormat),
    'Review date': formatOptionalDate(document.reviewDate, dateFormat),
  };
}

function getEmergencyFields(document: SafetyDocument): Record<string, string> {
  return {
    'Emergency number': document.emergencyNumber,
    'First aider': document.firstAider,
    'Assembly point': document.assemblyPoint,
    'Nearest hospital': document.nearestHospital,
    'Rescue plan': document.rescuePlan,
  };
}

function getSwmsFields(document: SafetyDocument): Record<string, string> {
  return {
    'High-risk work': document.highRiskWork
      .map((key) => HIGH_RISK_WORK_LABELS[key])
      .sort()
      .join('\n'),
    'Other high-risk work': document.highRiskWorkOther,
    'Who ensures compliance': document.complianceOwner,
    'How compliance is ensured': document.complianceMethod,
    'Who reviews the controls': document.controlReviewOwner,
    'How the controls are reviewed': document.controlReviewMethod,
    'Workers consulted': document.workersConsulted,
  };
}

/** Lists the document's own fields and its sections, without the text that a reader of the version does not see. */
export function listTextItems({ document, sections }: DocumentContent, dateFormat: DateFormat): ComparableItem[] {
  const items: ComparableItem[] = [{ id: 'project', title: 'Project', fields: getProjectFields(document, dateFormat) }];
  if (document.type === 'SWMS') items.push({ id: 'swms', title: 'SWMS details', fields: getSwmsFields(document) });
  for (const { sectionKey, body, notApplicable } of Object.values(sections)) {
    const extraFields = sectionKey === 'emergency' && getEmergencyFields(document);
    const fields = notApplicable ? { '': 'Not applicable' } : { '': body, ...extraFields };
    items.push({ id: sectionKey, title: SECTION_LABELS[sectionKey], fields });
  }
  return items;
}
