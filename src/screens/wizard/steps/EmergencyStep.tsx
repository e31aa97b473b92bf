import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { IconTile } from '@/components/common/IconTile';
import { CollapsibleCard } from '@/components/wizard/form/CollapsibleCard';
import { DocumentTextCard } from '@/components/wizard/form/DocumentTextCard';
import { DocumentTextFields } from '@/components/wizard/form/DocumentTextFields';
import { StepForm } from '@/components/wizard/form/StepForm';
import { SectionCard } from '@/components/wizard/sections/SectionCard';
import { SECTION_TEXT_FIELD_KEY, SectionEditor } from '@/components/wizard/sections/SectionEditor';
import { EMERGENCY_CONTACT_FIELD_KEYS, EMERGENCY_FIELD_KEYS } from '@/domain/documentFields';
import { isBlank } from '@/domain/text';

import type { StepProps } from '../stepProps';

const RESCUE_FIELD_KEYS = ['rescuePlan'] as const;

export function EmergencyStep({ details: { document, sections }, editor, targetFieldKey }: StepProps) {
  return (
    <StepForm targetFieldKey={targetFieldKey === 'emergency' ? SECTION_TEXT_FIELD_KEY : targetFieldKey}>
      <SectionEditor section={sections.emergency} editor={editor} textLabel="Emergency procedure">
        <DocumentTextFields document={document} editor={editor} fieldKeys={EMERGENCY_CONTACT_FIELD_KEYS} />
        <CollapsibleCard
          title="Rescue"
          summary="For height, confined spaces or water"
          leading={<IconTile icon={LifeBuoy} />}
          fieldKeys={RESCUE_FIELD_KEYS}
          initiallyOpen={!isBlank(document.rescuePlan)}
        >
          <DocumentTextFields document={document} editor={editor} fieldKeys={RESCUE_FIELD_KEYS} />
        </CollapsibleCard>
      </SectionEditor>
    </StepForm>
  );
}

export function ReadOnlyEmergencyStep({ details: { document, sections } }: StepProps) {
  return (
    <StepForm>
      <SectionCard section={sections.emergency} />
      {!sections.emergency.notApplicable && <DocumentTextCard document={document} fieldKeys={EMERGENCY_FIELD_KEYS} />}
    </StepForm>
  );
}
