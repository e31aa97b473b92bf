import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { formatCount, joinText } from '@/domain/text';
import type { CatalogueEntry, TemplateChoice } from '@/services/templates/templateCatalogue';

import { getTemplateIcon } from './templateIcons';
import { TemplateList } from './TemplateList';
import { TemplatePreview } from './TemplatePreview';

interface TemplateFieldProps {
  value: TemplateChoice | null;
  onChange: (choice: TemplateChoice | null) => void;
  /** Called once the sheet has closed on a confirmed choice, when a text field can take the focus. */
  onNext: () => void;
}

/** The optional template choice. Its sheet lists the templates, then previews one. */
export function TemplateField({ value, onChange, onNext }: TemplateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [preview, setPreview] = useState<TemplateChoice | null>(null);
  const isConfirmedRef = useRef(false);

  function openSheet() {
    isConfirmedRef.current = false;
    setPreview(value);
    setIsOpen(true);
  }

  function previewTemplate(template: CatalogueEntry) {
    Keyboard.dismiss();
    setPreview({ template, hazardIds: template.content.hazards.map(({ id }) => id) });
  }

  function confirmPreview() {
    isConfirmedRef.current = true;
    onChange(preview);
    setIsOpen(false);
  }

  return (
    <>
      <ListCard>
        {value ? (
          <ListRow
            title={value.template.name}
            subtitle={joinText([
              formatCount(value.template.content.steps.length, 'step'),
              formatCount(value.hazardIds.length, 'hazard'),
            ])}
            titleVariant="heading"
            leading={<IconTile icon={getTemplateIcon(value.template.id)} />}
            action={<IconButton icon={X} accessibilityLabel="Remove template" onPress={() => onChange(null)} />}
            onPress={openSheet}
          />
        ) : (
          <ListRow
            title="Choose a template"
            subtitle="Optional. Adds steps and hazards."
            titleVariant="heading"
            leading={<IconTile icon={LayoutTemplate} />}
            chevron
            onPress={openSheet}
          />
        )}
      </ListCard>
      <BottomSheet
        visible={isOpen}
        layout="list"
        title={preview?.template.name ?? 'Templates'}
        onClose={() => setIsOpen(false)}
        onClosed={() => {
          if (isConfirmedRef.current) onNext();
        }}
        footer={
          preview && (
            <>
              <Button label="Back" variant="secondary" onPress={() => setPreview(null)} />
              <Button label="Use template" fill onPress={confirmPreview} />
            </>
          )
        }
      >
        {/* The list stays mounted behind a preview, so that it keeps its search text. */}
        <View style={preview ? styles.hidden : styles.list}>
          <TemplateList onSelect={previewTemplate} />
        </View>
        {preview && <TemplatePreview choice={preview} onChange={setPreview} />}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, hidden: { display: 'none' } });
