import { StepForm } from '@/components/wizard/form/StepForm';
import { SectionCard } from '@/components/wizard/sections/SectionCard';
import { SectionEditor } from '@/components/wizard/sections/SectionEditor';
import type { SectionKey } from '@/domain/sections';

import type { StepProps } from '../stepProps';

/** Returns the step table's entry for a step that is one text section. */
export function defineTextStep(sectionKey: SectionKey) {
  return {
    Content: ({ details, editor }: StepProps) => (
      <StepForm>
        <SectionEditor section={details.sections[sectionKey]} editor={editor} />
      </StepForm>
    ),
    ReadOnlyContent: ({ details }: StepProps) => (
      <StepForm>
        <SectionCard section={details.sections[sectionKey]} />
      </StepForm>
    ),
  };
}
