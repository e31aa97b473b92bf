import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { getUnbriefedCrew } from '@/domain/briefings';
import type { DocumentDetails } from '@/domain/documents';
import { formatCount } from '@/domain/text';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MAX_LISTED_NAME_COUNT = 3;

function describeBriefing(details: DocumentDetails): string {
  if (details.crew.length === 0) return 'Read it aloud, then pass the phone round to sign.';
  const names = getUnbriefedCrew(details).map(({ name }) => name);
  if (names.length === 0) return 'Everyone on the crew has been briefed.';
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return `Still to be briefed: ${listedNames}${otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : ''}`;
}

/** Leads to approval, and after it to the crew briefing. Renders nothing for a Superseded version. */
export function NextActionCard({ details }: { details: DocumentDetails }) {
  const navigation = useNavigation<RootNavigation>();
  const { id: documentId, status } = details.document;
  if (status === 'Superseded') return null;
  if (status === 'Approved') {
    return (
      <ActionCard
        icon={Megaphone}
        title="Brief the crew"
        message={describeBriefing(details)}
        onPress={() => navigation.navigate('Briefing', { documentId })}
      />
    );
  }
  return (
    <ActionCard
      icon={ClipboardCheck}
      title="Review & approve"
      message={status === 'Draft' ? 'See what is left, then sign off.' : 'Approve it, or return it for changes.'}
      onPress={() => navigation.navigate('Wizard', { documentId, target: { stepKey: 'review' } })}
    />
  );
}

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

function ActionCard({ icon, title, message, onPress }: ActionCardProps) {
  const styles = useStyles();
  return (
    <Card accessibilityLabel={`${title}. ${message}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <View style={styles.arrow}>
        <Icon icon={ArrowRight} size={18} color="onPrimary" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  arrow: { padding: spacing.sm, borderRadius: radius.full, backgroundColor: colors.primary },
  text: { flex: 1, gap: 2 },
}));
