import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { getKeys } from '@/domain/collections';
import type { PackageFormat } from '@/domain/sharePackage';
import { createThemedStyles } from '@/theme/createThemedStyles';

const FORMATS: Record<PackageFormat, { label: string; description: string }> = {
  files: { label: 'Separate files', description: 'Each file goes under its own clear name.' },
  zip: { label: 'One ZIP', description: 'Best for many files, or an app that takes only one.' },
  pdf: { label: 'One PDF', description: 'Images and PDFs are joined in order. Any other file goes alongside.' },
};

const FORMAT_OPTIONS = getKeys(FORMATS).map((value) => ({ value, label: FORMATS[value].label }));

interface PackageFormatPickerProps {
  value: PackageFormat;
  onChange: (format: PackageFormat) => void;
}

export function PackageFormatPicker({ value, onChange }: PackageFormatPickerProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <SegmentedControl accessibilityLabel="Send as" options={FORMAT_OPTIONS} value={value} onChange={onChange} />
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {FORMATS[value].description}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md },
  description: { paddingHorizontal: spacing.xs },
}));
