import type { ComponentType } from 'react';

import type { WizardStepKey } from '@/domain/wizardSteps';

import type { SelfLoadingStepProps, StepProps } from './stepProps';
import { CommunicationStep } from './steps/CommunicationStep';
import { CompetenciesStep, ReadOnlyCompetenciesStep } from './steps/CompetenciesStep';
import { EmergencyStep, ReadOnlyEmergencyStep } from './steps/EmergencyStep';
import { MethodStatementStep, ReadOnlyMethodStatementStep } from './steps/MethodStatementStep';
import { ProjectStep, ReadOnlyProjectStep } from './steps/ProjectStep';
import { ReviewFooter } from './steps/ReviewFooter';
import { ReviewStep } from './steps/ReviewStep';
import { RiskStep } from './steps/RiskStep';
import { ReadOnlySubstancesStep, SubstancesStep } from './steps/SubstancesStep';
import { defineTextStep } from './steps/TextStep';
import { ReadOnlyToolsStep, ToolsStep } from './steps/ToolsStep';
import { ReadOnlyWorkforceStep, WorkforceStep } from './steps/WorkforceStep';

interface StepDefinition {
  Content?: ComponentType<StepProps>;
  /** Takes the place of `Content`. */
  SelfLoadingContent?: ComponentType<SelfLoadingStepProps>;
  /** Replaces `Content` when the document is not a Draft. */
  ReadOnlyContent?: ComponentType<StepProps>;
  /** Replaces the Back and Next buttons. */
  Footer?: ComponentType<StepProps>;
  /** The step stays partly editable after Draft, so the wizard does not call it locked. */
  isEditableAfterDraft?: boolean;
}

export const STEP_TABLE: Record<WizardStepKey, StepDefinition> = {
  project: { Content: ProjectStep, ReadOnlyContent: ReadOnlyProjectStep },
  workforce: { Content: WorkforceStep, ReadOnlyContent: ReadOnlyWorkforceStep },
  competencies: { Content: CompetenciesStep, ReadOnlyContent: ReadOnlyCompetenciesStep },
  method: { Content: MethodStatementStep, ReadOnlyContent: ReadOnlyMethodStatementStep },
  risk: { SelfLoadingContent: RiskStep },
  permits: defineTextStep('permits'),
  access: defineTextStep('access'),
  tools: { Content: ToolsStep, ReadOnlyContent: ReadOnlyToolsStep },
  materials: defineTextStep('materials'),
  substances: { Content: SubstancesStep, ReadOnlyContent: ReadOnlySubstancesStep },
  environmental: defineTextStep('environmental'),
  emergency: { Content: EmergencyStep, ReadOnlyContent: ReadOnlyEmergencyStep },
  inspections: defineTextStep('inspections'),
  completion: defineTextStep('completion'),
  review: { Content: ReviewStep, Footer: ReviewFooter, isEditableAfterDraft: true },
  communication: { Content: CommunicationStep, isEditableAfterDraft: true },
};
