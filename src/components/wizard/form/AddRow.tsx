import Plus from 'lucide-react-native/icons/plus';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';

interface AddRowProps {
  label: string;
  hint?: string;
  onPress: () => void;
}

/** The last row of a card that lists items. */
export function AddRow({ label, hint, onPress }: AddRowProps) {
  return (
    <ListRow
      title={label}
      titleVariant="bodyStrong"
      titleColor="accent"
      subtitle={hint}
      leading={<IconTile icon={Plus} size={28} round />}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
