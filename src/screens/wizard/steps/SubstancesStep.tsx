import { useNavigation } from '@react-navigation/native';

import { AttachmentGroup } from '@/components/attachments/AttachmentGroup';
import { Badge } from '@/components/common/Badge';
import { ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AddRow } from '@/components/wizard/form/AddRow';
import { FieldAnchor, StepForm } from '@/components/wizard/form/StepForm';
import { SectionCard } from '@/components/wizard/sections/SectionCard';
import { SECTION_TEXT_FIELD_KEY, SectionEditor } from '@/components/wizard/sections/SectionEditor';
import { getVisibleSubstances } from '@/domain/documents';
import type { Attachment } from '@/domain/files';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS, type Substance } from '@/domain/substances';
import type { RootNavigation } from '@/navigation/types';

import type { StepProps } from '../stepProps';

function describeClasses({ ghsClasses }: Substance): string {
  return ghsClasses.map((ghsClass) => GHS_CLASS_LABELS[ghsClass]).join(', ');
}

export function SubstancesStep({ details: { document, sections, substances }, editor, targetFieldKey }: StepProps) {
  const navigation = useNavigation<RootNavigation>();
  const openEditor = (substanceId?: string) =>
    navigation.navigate('SubstanceEditor', { documentId: document.id, substanceId });
  return (
    <StepForm targetFieldKey={targetFieldKey === 'substances' ? SECTION_TEXT_FIELD_KEY : targetFieldKey}>
      <SectionEditor section={sections.substances} editor={editor} textLabel="General precautions">
        <ListCard>
          {substances.map((substance) => (
            <FieldAnchor key={substance.id} fieldKey={substance.id}>
              <ListRow
                chevron
                title={substance.product}
                subtitle={describeClasses(substance) || substance.usage}
                trailing={substance.sdsAttachmentId === null && <Badge label="No SDS" tone="warning" />}
                onPress={() => openEditor(substance.id)}
              />
            </FieldAnchor>
          ))}
          <AddRow
            label="Add substance"
            hint={substances.length === 0 ? 'Its hazards, controls and first aid' : undefined}
            onPress={openEditor}
          />
        </ListCard>
      </SectionEditor>
      <ChemicalFiles documentId={document.id} />
    </StepForm>
  );
}

export function ReadOnlySubstancesStep({ details, targetFieldKey }: StepProps) {
  return (
    <StepForm targetFieldKey={targetFieldKey}>
      <SectionCard section={details.sections.substances} />
      {getVisibleSubstances(details).map((substance) => (
        <FieldAnchor key={substance.id} fieldKey={substance.id}>
          <SubstanceCard substance={substance} attachments={details.attachments} />
        </FieldAnchor>
      ))}
      <ChemicalFiles documentId={details.document.id} />
    </StepForm>
  );
}

function SubstanceCard({ substance, attachments }: { substance: Substance; attachments: readonly Attachment[] }) {
  const routes = substance.exposureRoutes.map((route) => EXPOSURE_ROUTE_LABELS[route]).join(', ');
  const dataSheet = attachments.find((attachment) => attachment.id === substance.sdsAttachmentId);
  return (
    <ListCard>
      <ListRow title={substance.product} titleVariant="heading" subtitle={substance.usage} />
      <DetailRow label="Hazard classes" value={describeClasses(substance)} />
      <DetailRow label="Exposure routes" value={routes} />
      <DetailRow label="Controls" value={substance.controls} />
      <DetailRow label="First aid" value={substance.firstAid} />
      <DetailRow label="Safety Data Sheet" value={dataSheet?.title ?? null} emptyText="None linked" />
    </ListCard>
  );
}

function ChemicalFiles({ documentId }: { documentId: string }) {
  return (
    <>
      <SectionLabel>Files</SectionLabel>
      <AttachmentGroup documentId={documentId} category="COSHH" />
      <AttachmentGroup documentId={documentId} category="SDS" />
    </>
  );
}
