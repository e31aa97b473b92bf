import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import type { DocumentDetails } from '@/domain/documents';
import { useEditDocument } from '@/hooks/documents/useEditDocument';
import { createThemedStyles } from '@/theme/createThemedStyles';

const READ_ONLY_REASONS = {
  InReview: 'Locked while in review',
  Approved: 'Approved, so this version is locked',
  Superseded: 'Superseded, and kept unchanged',
};

/** Says why the document is locked, and offers the way to edit it. Renders nothing for a Draft. */
export function ReadOnlyNotice({ details }: { details: DocumentDetails }) {
  const styles = useStyles();
  const { edit } = useEditDocument(details);
  const { status } = details.document;
  if (status === 'Draft') return null;
  return (
    <View style={styles.notice}>
      <View style={styles.row}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.text}>
          {READ_ONLY_REASONS[status]}
        </AppText>
        <Button label="Edit" variant="text" size="small" onPress={edit.run} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  notice: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceSunken },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
}));
