import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { SECTION_GUIDANCE } from '@/content/sectionGuidance';
import type { SectionEntry } from '@/domain/sections';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { appendSectionLine } from '@/services/documents/editFields';

const COLLAPSED_LINE_COUNT = 3;

interface SuggestedLinesProps {
  section: SectionEntry;
  editor: DocumentEditor;
}

/** Reads and appends to the stored text, so a keystroke in the section's field does not re-render it. */
export function SuggestedLines({ section, editor }: SuggestedLinesProps) {
  const { haptics } = useDeviceServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const { suggestions } = SECTION_GUIDANCE[section.sectionKey];
  const lines = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = suggestions.length - lines.length;

  function addLine(line: string): void {
    haptics.playFeedback('selection');
    editor.startEdit(appendSectionLine, section, line);
  }

  return (
    <>
      <SectionLabel>Tap to add a line</SectionLabel>
      <ListCard>
        {lines.map((line) => {
          const isAdded = section.body.includes(line);
          return (
            <ListRow
              key={line}
              title={line}
              titleVariant="callout"
              titleColor={isAdded ? 'textSecondary' : 'textPrimary'}
              indicator={<Icon icon={isAdded ? Check : Plus} color={isAdded ? 'success' : 'accent'} />}
              accessibilityLabel={`Add: ${line}`}
              onPress={isAdded ? undefined : () => addLine(line)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Button label={`Show ${hiddenCount} more`} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </ListCard>
    </>
  );
}
