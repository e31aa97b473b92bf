import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';

interface SettingsRowProps extends Omit<ComponentProps<typeof ListRow>, 'leading' | 'chevron'> {
  icon: LucideIcon;
}

export function SettingsRow({ icon, ...rowProps }: SettingsRowProps) {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} size={36} />} chevron={!!rowProps.onPress} />;
}
