import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';

import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { isBlank } from '@/domain/text';
import { useCompany } from '@/hooks/useCompany';
import type { RootNavigation } from '@/navigation/types';

/** Leads to the company settings. Renders nothing once the PDF has a company name or a logo. */
export function BrandingPrompt() {
  const navigation = useNavigation<RootNavigation>();
  const { name, logoPath } = useCompany();
  if (!isBlank(name) || logoPath !== null) return null;

  return (
    <ListCard>
      <ListRow
        title="Add your company"
        titleVariant="heading"
        subtitle="Your PDF has no name or logo yet"
        leading={<IconTile icon={Building2} tone="info" />}
        chevron
        onPress={() => navigation.navigate('CompanySettings')}
      />
    </ListCard>
  );
}
