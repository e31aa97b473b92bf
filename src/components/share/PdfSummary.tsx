import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { describePdf } from '@/domain/sharePackage';
import type { ExportedPdf } from '@/services/share/exportDocumentPdf';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface PdfSummaryProps {
  pdf: ExportedPdf;
}

export function PdfSummary({ pdf }: PdfSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <ListRow
        title={pdf.fileName}
        titleVariant="bodyStrong"
        subtitle={describePdf(pdf)}
        leading={<IconTile icon={FileText} size={48} />}
        style={styles.file}
      />
      {pdf.expiryWarning && <Banner tone="warning" message={pdf.expiryWarning} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  summary: { gap: spacing.sm, paddingHorizontal: 14, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  file: { borderRadius: radius.card, backgroundColor: colors.background },
}));
