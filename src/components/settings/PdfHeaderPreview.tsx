import { Image, Text, View } from 'react-native';

import { formatContactLine } from '@/domain/company';
import { formatDocumentReference } from '@/domain/documents';
import { isBlank, joinText } from '@/domain/text';
import { useImageSource } from '@/hooks/files/useImageSource';
import { useCompanyBinding } from '@/hooks/settings/useCompanyBinding';
import { useAutosave } from '@/hooks/useAutosave';
import { useCompany } from '@/hooks/useCompany';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { resolveStoredPath } from '@/services/files/paths';
import { LIGHT_COLORS, LIGHT_TONES } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

const LOGO_BOUNDS = { width: 72, height: 32 };

/** Like the PDF, leaves out a logo that cannot be read. */
function PreviewLogo({ logoPath }: { logoPath: string }) {
  const image = useImageSource(resolveStoredPath(useDeviceServices().fileStorage, logoPath)).data;
  if (!image) return null;
  const width = Math.min(LOGO_BOUNDS.width, (LOGO_BOUNDS.height * image.size.width) / image.size.height);
  return <Image source={{ uri: image.uri }} resizeMode="contain" style={{ width, height: LOGO_BOUNDS.height }} />;
}

/** A picture of the printed page header, so it ignores the colour scheme and the text size setting. */
export function PdfHeaderPreview() {
  const styles = useStyles();
  const { logoPath, refPrefix } = useCompany();
  const name = useAutosave(useCompanyBinding('name')).value;
  const address = useAutosave(useCompanyBinding('address')).value;
  const phone = useAutosave(useCompanyBinding('phone')).value;
  const email = useAutosave(useCompanyBinding('email')).value;
  const accentColor = useAutosave(useCompanyBinding('accentColor')).value;
  const contactLine = formatContactLine({ address, phone, email });

  return (
    <View
      accessible
      role="img"
      aria-label={joinText(['PDF header preview', name, contactLine], ', ')}
      style={styles.page}
    >
      <View style={[styles.header, { borderColor: accentColor }]}>
        {logoPath !== null && <PreviewLogo logoPath={logoPath} />}
        <View style={styles.company}>
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, isBlank(name) && styles.example]}>
            {isBlank(name) ? 'Your company name' : name}
          </Text>
          {!!contactLine && (
            <Text allowFontScaling={false} numberOfLines={2} style={styles.contact}>
              {contactLine}
            </Text>
          )}
        </View>
        <View style={styles.identity}>
          <Text allowFontScaling={false} style={styles.reference}>
            {formatDocumentReference(refPrefix, 1, 1)}
          </Text>
          <Text allowFontScaling={false} style={styles.status}>
            Approved
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radius, shadows, spacing }) => ({
  page: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radius.badge,
    backgroundColor: colors.paper,
    boxShadow: shadows.control,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, height: 52, borderBottomWidth: 2.5 },
  company: { flex: 1 },
  name: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17, color: colors.onPaper },
  example: { color: LIGHT_COLORS.textSecondary },
  contact: { fontFamily: fonts.regular, fontSize: 9, lineHeight: 12, color: LIGHT_COLORS.textSecondary },
  identity: { alignItems: 'flex-end', gap: 2 },
  reference: { fontFamily: fonts.semiBold, fontSize: 9, lineHeight: 12, color: colors.onPaper },
  status: {
    paddingHorizontal: 5,
    borderRadius: 3,
    fontFamily: fonts.semiBold,
    fontSize: 8,
    lineHeight: 14,
    color: LIGHT_TONES.success.text,
    backgroundColor: LIGHT_TONES.success.background,
  },
}));
