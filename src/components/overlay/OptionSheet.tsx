import Check from 'lucide-react-native/icons/check';

import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';

import { SheetModal } from './SheetModal';
import type { QueuedModalProps, SelectOptions } from './types';

export function OptionSheet<Value extends string>(props: SelectOptions<Value> & QueuedModalProps<Value | null>) {
  const { header, options, selectedValue, onResult, ...sheetProps } = props;
  return (
    <SheetModal {...sheetProps} layout="rows" onClose={() => onResult(null)}>
      {header}
      {options.map(({ value, label, description, icon, destructive }) => (
        <ListRow
          key={value}
          title={label}
          subtitle={description}
          titleColor={destructive ? 'danger' : 'textPrimary'}
          leading={icon && <IconTile icon={icon} size={36} tone={destructive ? 'error' : 'neutral'} />}
          indicator={value === selectedValue && <Icon icon={Check} color="accent" />}
          selected={value === selectedValue}
          onPress={() => onResult(value)}
        />
      ))}
    </SheetModal>
  );
}
