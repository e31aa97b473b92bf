import type { JobDetails } from '@/domain/drafts';
import type { AttachmentCategory } from '@/domain/files';
import type { RiskScore } from '@/domain/risk';
import type { SectionKey } from '@/domain/sections';
import type { SubstanceText } from '@/domain/substances';
import type { EditableFields } from '@/services/documents/editFields';

type Scores = [likelihood: RiskScore, severity: RiskScore, residualLikelihood: RiskScore, residualSeverity: RiskScore];

export interface SampleJob {
  templateId: string;
  job: Omit<JobDetails, 'startDate'>;
  /** The supervisor comes first. */
  crewNames: string[];
  fields?: Partial<EditableFields>;
  /** By hazard ID. */
  scores?: Record<string, Scores>;
  /** By hazard ID. The supervisor owns each action. */
  actions?: Record<string, string>;
  notApplicableSections?: SectionKey[];
  /** Each one is linked to the SDS attachment. */
  substances?: SubstanceText[];
  attachments?: [category: AttachmentCategory, title: string][];
  /** Leaves the library's other prompts Unanswered. */
  isUnfinished?: boolean;
}
