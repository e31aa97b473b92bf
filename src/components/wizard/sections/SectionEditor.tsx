import type { ReactNode } from 'react';

import { AutosaveTextField } from '@/components/autosave/AutosaveTextField';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { SECTION_GUIDANCE } from '@/content/sectionGuidance';
import { SECTION_LABELS, type SectionEntry } from '@/domain/sections';
import { isBlank } from '@/domain/text';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAutosave } from '@/hooks/useAutosave';

import { FieldAnchor } from '../form/StepForm';
import { SECTION_ICONS } from './sectionIcons';
import { SuggestedLines } from './SuggestedLines';

/** The `StepForm` target that scrolls past the structured fields to the section's text. */
export const SECTION_TEXT_FIELD_KEY = 'body';

interface SectionEditorProps {
  section: SectionEntry;
  editor: DocumentEditor;
  /** Names the text field when `children` come before it. */
  textLabel?: string;
  /** The section's structured fields, which "Not applicable" hides together with the text. */
  children?: ReactNode;
}

export function SectionEditor({ section, editor, textLabel, children }: SectionEditorProps) {
  const { sectionKey, body } = section;
  const { guidance, placeholder } = SECTION_GUIDANCE[sectionKey];
  const { value: isNotApplicable, commitValue } = useAutosave(editor.bindSection(section, 'notApplicable'));
  return (
    <>
      <ListCard>
        <ListRow title={guidance} leading={<IconTile icon={SECTION_ICONS[sectionKey]} />} />
        <SwitchRow
          title="Not applicable"
          subtitle={isNotApplicable && !isBlank(body) ? 'Your text is kept, but not printed.' : undefined}
          value={isNotApplicable}
          onChange={commitValue}
        />
      </ListCard>
      {!isNotApplicable && (
        <>
          {children}
          <FieldAnchor fieldKey={SECTION_TEXT_FIELD_KEY}>
            <AutosaveTextField
              multiline
              label={textLabel ?? SECTION_LABELS[sectionKey]}
              hideLabel={!textLabel}
              placeholder={placeholder}
              binding={editor.bindSection(section, 'body')}
            />
          </FieldAnchor>
          <SuggestedLines section={section} editor={editor} />
        </>
      )}
    </>
  );
}
