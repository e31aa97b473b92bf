import Shield from 'lucide-react-native/icons/shield';

import { AttachmentGroup } from '@/components/attachments/AttachmentGroup';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { PPE_ICONS } from '@/components/hazards/ppeIcons';
import { FieldAnchor, StepForm } from '@/components/wizard/form/StepForm';
import { PpeChecklist } from '@/components/wizard/sections/PpeChecklist';
import { SectionCard } from '@/components/wizard/sections/SectionCard';
import { SectionEditor } from '@/components/wizard/sections/SectionEditor';
import { PPE_LABELS } from '@/domain/ppe';

import type { StepProps } from '../stepProps';

const PPE_HEADING = 'Personal protective equipment';

export function ToolsStep({ details: { document, sections }, editor, targetFieldKey }: StepProps) {
  return (
    <StepForm targetFieldKey={targetFieldKey === 'customPpe' ? 'ppe' : targetFieldKey}>
      <SectionEditor section={sections.tools} editor={editor} />
      <FieldAnchor fieldKey="ppe">
        <SectionLabel>{PPE_HEADING}</SectionLabel>
      </FieldAnchor>
      <PpeChecklist document={document} editor={editor} />
      <AppText variant="caption" color="textSecondary">
        Marking a hazard as applicable ticks its usual PPE. Check that the list suits this job.
      </AppText>
      <SectionLabel>Files</SectionLabel>
      <AttachmentGroup documentId={document.id} category="PAT" />
    </StepForm>
  );
}

export function ReadOnlyToolsStep({ details: { document, sections } }: StepProps) {
  const ppeItems = [
    ...document.ppe.map((ppeKey) => ({ label: PPE_LABELS[ppeKey], icon: PPE_ICONS[ppeKey] })),
    ...document.customPpe.map((label) => ({ label, icon: Shield })),
  ];
  return (
    <StepForm>
      <SectionCard section={sections.tools} />
      <SectionLabel>{PPE_HEADING}</SectionLabel>
      <ListCard>
        {ppeItems.length === 0 && <ListRow title="None ticked" titleColor="textSecondary" />}
        {ppeItems.map(({ label, icon }, index) => (
          <ListRow key={index} title={label} leading={<Icon icon={icon} size={24} />} />
        ))}
      </ListCard>
      <SectionLabel>Files</SectionLabel>
      <AttachmentGroup documentId={document.id} category="PAT" />
    </StepForm>
  );
}
