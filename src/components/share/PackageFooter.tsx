import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { formatFileSize } from '@/domain/files';
import { LARGE_PACKAGE_SIZE_BYTES, type PackageFormat, type PackageTotals } from '@/domain/sharePackage';
import { formatCount, joinText } from '@/domain/text';
import { createThemedStyles } from '@/theme/createThemedStyles';

const FORMAT_SUFFIXES: Record<PackageFormat, string> = { files: '', zip: 'as one ZIP', pdf: 'as one PDF' };

function describeSize({ fileCount, sizeBytes, isPdfSizeUnknown }: PackageTotals): string {
  if (fileCount === 0) return 'Tick what to share';
  if (!isPdfSizeUnknown) return `${formatFileSize(sizeBytes)} in total`;
  return fileCount === 1 ? 'The document PDF' : `${formatFileSize(sizeBytes)} plus the PDF`;
}

interface PackageFooterProps {
  totals: PackageTotals;
  format: PackageFormat;
  expiryWarning: string | null;
  onShare: () => void;
}

/** The warnings sit here so that they are on screen with the Share button, however long the list is. */
export function PackageFooter({ totals, format, expiryWarning, onShare }: PackageFooterProps) {
  const styles = useStyles();
  const isEmpty = totals.fileCount === 0;
  const isLarge = totals.sizeBytes > LARGE_PACKAGE_SIZE_BYTES;
  const sizeWarning = `This package is over ${formatFileSize(LARGE_PACKAGE_SIZE_BYTES)}, too large for most email.`;
  const warning = joinText([expiryWarning, isLarge && sizeWarning], '\n');
  return (
    <ActionBar>
      {!!warning && (
        <View style={styles.warning}>
          <Banner tone="warning" message={warning} />
        </View>
      )}
      <View accessible aria-live="polite" style={styles.totals}>
        <AppText variant="heading">
          {isEmpty ? 'No files' : joinText([formatCount(totals.fileCount, 'file'), FORMAT_SUFFIXES[format]], ' ')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeSize(totals)}
        </AppText>
      </View>
      <Button label="Share" icon={Share2} fill disabled={isEmpty} onPress={onShare} style={styles.button} />
    </ActionBar>
  );
}

const useStyles = createThemedStyles(() => ({
  warning: { width: '100%' },
  totals: { flexGrow: 1, minWidth: 150 },
  button: { flexGrow: 4 },
}));
