import { z } from 'zod/v3';

import { groupBy } from './collections';
import type { DocumentContent } from './documents';
import { RuleError } from './errors';
import { filterHazards, HAZARD_CATEGORY_LABELS, type HazardEntry } from './hazards';
import { isBlank } from './text';
import type { WizardStepKey } from './wizardSteps';

/** Where the author resolves a finding. */
export interface FindingTarget {
  stepKey: WizardStepKey;
  /** A document field, a section key or a child row's ID within the step. */
  fieldKey?: string;
  hazardId?: string;
}

/** A blocker or a warning. */
export interface Finding {
  message: string;
  /** Further text, such as the names in a grouped finding. */
  detail?: string;
  target: FindingTarget;
}

type ApprovalInput = Pick<DocumentContent, 'document' | 'hazards'>;

/** A longer list of unanswered hazards is grouped by category. */
const MAX_UNGROUPED_HAZARD_COUNT = 5;

const requireText = (message: string) => z.string().trim().min(1, message);

const submissionSchema = z.object({
  title: requireText('Add a title.'),
  projectName: requireText('Add the project name.'),
});

const approvalSchema = z.object({
  reviewerName: requireText('Add the reviewer’s name.'),
  approverName: requireText('Add the approver’s name.'),
});

function getFieldBlockers(schema: z.ZodType, content: ApprovalInput, stepKey: WizardStepKey): Finding[] {
  const issues = schema.safeParse(content.document).error?.issues ?? [];
  return issues.map(({ message, path }) => ({ message, target: { stepKey, fieldKey: String(path[0]) } }));
}

function getUnansweredBlockers(hazards: readonly HazardEntry[]): Finding[] {
  const unanswered = filterHazards(hazards, 'Unanswered');
  if (unanswered.length <= MAX_UNGROUPED_HAZARD_COUNT) {
    return unanswered.map(({ title }) => ({ message: `“${title}” is unanswered.`, target: { stepKey: 'risk' } }));
  }
  return [...groupBy(unanswered, (hazard) => hazard.category)].map(([category, group]) => ({
    message: `${HAZARD_CATEGORY_LABELS[category]}: ${group.length} unanswered.`,
    detail: group.map((hazard) => hazard.title).join(', '),
    target: { stepKey: 'risk', fieldKey: category },
  }));
}

export function getSubmissionBlockers(content: ApprovalInput): Finding[] {
  const blockers = getFieldBlockers(submissionSchema, content, 'project');
  if (filterHazards(content.hazards, 'Applicable').length === 0) {
    blockers.push({ message: 'Mark at least one hazard as applicable.', target: { stepKey: 'risk' } });
  }
  return blockers;
}

/** Includes the submission blockers, because a Draft can be approved directly. */
export function getApprovalBlockers(content: ApprovalInput): Finding[] {
  const uncontrolled = filterHazards(content.hazards, 'Applicable').filter((hazard) => isBlank(hazard.controls));
  return [
    ...getSubmissionBlockers(content),
    ...getFieldBlockers(approvalSchema, content, 'review'),
    ...uncontrolled.map(({ id, title }): Finding => ({
      message: `“${title}” has no controls.`,
      target: { stepKey: 'risk', hazardId: id },
    })),
    ...getUnansweredBlockers(content.hazards),
  ];
}

/** A status change that `blockers` prevent. */
export class BlockedError extends RuleError {
  readonly blockers: Finding[];

  constructor(blockers: Finding[]) {
    super(
      `Status change refused with blockerCount=${blockers.length}`,
      blockers.map(({ message }) => message).join('\n'),
    );
    this.blockers = blockers;
  }
}
