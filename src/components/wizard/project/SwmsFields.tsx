import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CheckboxRow } from '@/components/common/Checkbox';
import { IconTile } from '@/components/common/IconTile';
import { SectionLabel } from '@/components/common/SectionLabel';
import { getKeys, toggleItem } from '@/domain/collections';
import { SWMS_FIELD_KEYS } from '@/domain/documentFields';
import type { SafetyDocument } from '@/domain/documents';
import { HIGH_RISK_WORK_LABELS } from '@/domain/swms';
import { isBlank } from '@/domain/text';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAutosave } from '@/hooks/useAutosave';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CollapsibleCard } from '../form/CollapsibleCard';
import { DocumentTextFields } from '../form/DocumentTextFields';
import { FieldAnchor } from '../form/StepForm';
import { ContractorDateField } from './ContractorDateField';

interface SwmsFieldsProps {
  document: SafetyDocument;
  editor: DocumentEditor;
}

export function SwmsFields({ document, editor }: SwmsFieldsProps) {
  const answerCount = SWMS_FIELD_KEYS.filter((fieldKey) => !isBlank(document[fieldKey])).length;
  return (
    <>
      <SectionLabel>For an SWMS</SectionLabel>
      <FieldAnchor fieldKey="highRiskWork">
        <HighRiskWorkCard document={document} editor={editor} />
      </FieldAnchor>
      <CollapsibleCard
        title="Monitoring and consultation"
        summary={`${answerCount} of ${SWMS_FIELD_KEYS.length} answered`}
        leading={<IconTile icon={ClipboardCheck} />}
        fieldKeys={SWMS_FIELD_KEYS}
      >
        <DocumentTextFields document={document} editor={editor} fieldKeys={SWMS_FIELD_KEYS} />
      </CollapsibleCard>
      <ContractorDateField document={document} editor={editor} />
    </>
  );
}

function HighRiskWorkCard({ document, editor }: SwmsFieldsProps) {
  const styles = useStyles();
  const { value: checkedKeys, commitValue } = useAutosave(editor.bindField(document, 'highRiskWork'));
  return (
    <CollapsibleCard
      title="High-risk construction work"
      summary={checkedKeys.length > 0 ? `${checkedKeys.length} ticked` : 'None ticked'}
      leading={<IconTile icon={TriangleAlert} />}
      fieldKeys={['highRiskWork', 'highRiskWorkOther']}
      padded={false}
    >
      <AppText variant="caption" color="textSecondary" style={styles.guidance}>
        Tick all that apply. The list follows the model WHS Regulations; your state’s may differ.
      </AppText>
      {getKeys(HIGH_RISK_WORK_LABELS).map((workKey) => (
        <CheckboxRow
          key={workKey}
          title={HIGH_RISK_WORK_LABELS[workKey]}
          checked={checkedKeys.includes(workKey)}
          onChange={() => commitValue(toggleItem(checkedKeys, workKey))}
        />
      ))}
      {checkedKeys.includes('other') && (
        <View style={styles.otherField}>
          <DocumentTextFields document={document} editor={editor} fieldKeys={['highRiskWorkOther']} />
        </View>
      )}
    </CollapsibleCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  guidance: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  otherField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
