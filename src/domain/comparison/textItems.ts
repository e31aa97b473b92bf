import { formatCalendarDate, formatOptionalDate, type DateFormat } from '../dates';
import { EMERGENCY_FIELD_KEYS, listLabeledTexts, PROJECT_FIELD_KEYS, SWMS_FIELD_KEYS } from '../documentFields';
import { DOCUMENT_TYPE_LABELS, type DocumentContent, type SafetyDocument } from '../documents';
import { SECTION_LABELS } from '../sections';
import { describeHighRiskWork } from '../swms';
import type { ComparableItem } from './compareItems';

function getProjectFields(document: SafetyDocument, dateFormat: DateFormat): Record<string, string> {
  return {
    Type: DOCUMENT_TYPE_LABELS[document.type],
    ...Object.fromEntries(listLabeledTexts(document, PROJECT_FIELD_KEYS)),
    'Start date': formatCalendarDate(document.startDate, dateFormat),
    'End date': formatOptionalDate(document.endDate, dateFormat),
    'Review date': formatOptionalDate(document.reviewDate, dateFormat),
  };
}

function getSwmsFields(document: SafetyDocument): Record<string, string> {
  return {
    'High-risk work': describeHighRiskWork(document),
    ...Object.fromEntries(listLabeledTexts(document, SWMS_FIELD_KEYS)),
  };
}

/** Lists the document's own fields and its sections, without the text that a reader of the version does not see. */
export function listTextItems({ document, sections }: DocumentContent, dateFormat: DateFormat): ComparableItem[] {
  const items: ComparableItem[] = [{ id: 'project', title: 'Project', fields: getProjectFields(document, dateFormat) }];
  if (document.type === 'SWMS') items.push({ id: 'swms', title: 'SWMS details', fields: getSwmsFields(document) });
  for (const { sectionKey, body, notApplicable } of Object.values(sections)) {
    const extraFields =
      sectionKey === 'emergency' && Object.fromEntries(listLabeledTexts(document, EMERGENCY_FIELD_KEYS));
    const fields = notApplicable ? { '': 'Not applicable' } : { '': body, ...extraFields };
    items.push({ id: sectionKey, title: SECTION_LABELS[sectionKey], fields });
  }
  return items;
}
