import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { PPE_ICONS } from '@/components/hazards/ppeIcons';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getKeys, getUniqueItems, toggleItem } from '@/domain/collections';
import type { SafetyDocument } from '@/domain/documents';
import { PPE_LABELS } from '@/domain/ppe';
import type { DocumentEditor } from '@/hooks/documents/useDocumentEditor';
import { useAction } from '@/hooks/useAction';
import { useAutosave } from '@/hooks/useAutosave';
import { createThemedStyles } from '@/theme/createThemedStyles';

const CUSTOM_PPE_PROMPT = {
  title: 'Add other PPE',
  label: 'Item',
  initialValue: '',
  placeholder: 'e.g. Chainsaw trousers',
  confirmLabel: 'Add',
};

/** Above this text scale, three columns would break words. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface PpeChecklistProps {
  document: SafetyDocument;
  editor: DocumentEditor;
}

export function PpeChecklist({ document, editor }: PpeChecklistProps) {
  const styles = useStyles();
  const { promptText } = useOverlay();
  const ppe = useAutosave(editor.bindField(document, 'ppe'));
  const customPpe = useAutosave(editor.bindField(document, 'customPpe'));
  // An unticked custom item stays listed until the step closes, so that a stray tap loses nothing.
  const [listedLabels, setListedLabels] = useState(customPpe.value);

  const addItem = useAction('Could not add the item', async () => {
    const label = await promptText(CUSTOM_PPE_PROMPT);
    if (label === null) return;
    setListedLabels([...listedLabels, label]);
    customPpe.commitValue(getUniqueItems([...customPpe.value, label]));
  });

  return (
    <View style={styles.grid}>
      {getKeys(PPE_LABELS).map((ppeKey) => (
        <PpeTile
          key={ppeKey}
          label={PPE_LABELS[ppeKey]}
          icon={PPE_ICONS[ppeKey]}
          checked={ppe.value.includes(ppeKey)}
          onPress={() => ppe.commitValue(toggleItem(ppe.value, ppeKey))}
        />
      ))}
      {getUniqueItems([...listedLabels, ...customPpe.value]).map((label) => (
        <PpeTile
          key={label}
          label={label}
          icon={Shield}
          checked={customPpe.value.includes(label)}
          onPress={() => customPpe.commitValue(toggleItem(customPpe.value, label))}
        />
      ))}
      <PpeTile label="Add other PPE" icon={Plus} onPress={addItem.run} />
    </View>
  );
}

interface PpeTileProps {
  label: string;
  icon: LucideIcon;
  /** Without it, the tile is a button. */
  checked?: boolean;
  onPress: () => void;
}

function PpeTile({ label, icon, checked, onPress }: PpeTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isButton = checked === undefined;
  const uncheckedColor = isButton ? 'accent' : 'textPrimary';
  const color = checked ? 'onPrimary' : uncheckedColor;
  return (
    <View style={[styles.cell, { width: fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.33%' }]}>
      <Touchable
        role={isButton ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={checked}
        onPress={() => onPress()}
        style={[styles.tile, checked && styles.checkedTile]}
      >
        {checked && (
          <View style={styles.tick}>
            <Icon icon={Check} size={14} color={color} />
          </View>
        )}
        <Icon icon={icon} size={26} color={color} />
        <AppText variant="label" color={color} align="center">
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 84,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
  tick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
