import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { DocumentStatus } from '@/domain/documents';
import { createThemedStyles } from '@/theme/createThemedStyles';

const READ_ONLY_REASONS = {
  InReview: 'Locked for review. Return it to Draft to edit.',
  Approved: 'Approved and locked. Start a new revision to edit.',
  Superseded: 'Superseded. Kept unchanged for your records.',
};

/** Says why a document with `status` cannot be edited. Renders nothing for a Draft. */
export function ReadOnlyNotice({ status }: { status: DocumentStatus }) {
  const styles = useStyles();
  if (status === 'Draft') return null;
  return (
    <View style={styles.notice}>
      <Icon icon={Lock} size={14} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.text}>
        {READ_ONLY_REASONS[status]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  text: { flexShrink: 1 },
}));
