import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { useTargetFieldKey } from './StepForm';

interface CollapsibleCardProps {
  title: string;
  summary: string;
  leading: ReactNode;
  /** The card starts open when the form's target is one of these. */
  fieldKeys?: readonly string[];
  initiallyOpen?: boolean;
  /** False for rows, which have their own padding. */
  padded?: boolean;
  children: ReactNode;
}

export function CollapsibleCard(props: CollapsibleCardProps) {
  const { title, summary, leading, fieldKeys = [], initiallyOpen = false, padded = true, children } = props;
  const styles = useStyles();
  const targetFieldKey = useTargetFieldKey();
  const [isOpen, setIsOpen] = useState(initiallyOpen || fieldKeys.some((fieldKey) => fieldKey === targetFieldKey));
  return (
    <ListCard>
      <ListRow
        title={title}
        titleVariant="bodyStrong"
        subtitle={summary}
        leading={leading}
        indicator={<Icon icon={isOpen ? ChevronUp : ChevronDown} color="textSecondary" />}
        expanded={isOpen}
        accessibilityLabel={`${title}, ${summary}`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <View style={padded && styles.panel}>{children}</View>}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  panel: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.background },
}));
