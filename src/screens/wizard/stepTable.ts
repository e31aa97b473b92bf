import type { ComponentType } from 'react';

import type { WizardStepKey } from '@/domain/wizardSteps';

import type { StepProps } from './stepProps';
import { CommunicationStep } from './steps/CommunicationStep';
import { ReviewFooter } from './steps/ReviewFooter';
import { ReviewStep } from './steps/ReviewStep';
import { RiskStep } from './steps/RiskStep';

interface StepDefinition {
  Content: ComponentType<StepProps>;
  /** Replaces the Back and Next buttons. */
  Footer?: ComponentType<StepProps>;
  /** The step stays partly editable after Draft, so the wizard does not call it locked. */
  isEditableAfterDraft?: boolean;
}

// STUB
const Content = () => null;

export const STEP_TABLE: Record<WizardStepKey, StepDefinition> = {
  project: { Content },
  workforce: { Content },
  competencies: { Content },
  method: { Content },
  risk: { Content: RiskStep },
  permits: { Content },
  access: { Content },
  tools: { Content },
  materials: { Content },
  substances: { Content },
  environmental: { Content },
  emergency: { Content },
  inspections: { Content },
  completion: { Content },
  review: { Content: ReviewStep, Footer: ReviewFooter, isEditableAfterDraft: true },
  communication: { Content: CommunicationStep, isEditableAfterDraft: true },
};
