import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';

import { APP_VERSION } from '@/appVersion';
import { AppText } from '@/components/common/AppText';
import { Card, ListCard } from '@/components/common/Card';
import { GradientHeader } from '@/components/common/GradientHeader';
import { GradientScreen } from '@/components/common/GradientScreen';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CompanyLogo } from '@/components/settings/CompanyLogo';
import { DocumentDefaultsCard } from '@/components/settings/DocumentDefaultsCard';
import { OnlineDictationRow } from '@/components/settings/OnlineDictationRow';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { formatTimestamp } from '@/domain/dates';
import { APP_DISCLAIMER } from '@/domain/disclaimer';
import { useAppState } from '@/hooks/settings/useAppState';
import { useCompany } from '@/hooks/useCompany';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import type { RootNavigation } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function SettingsScreen() {
  const navigation = useNavigation<RootNavigation>();
  const { name, dateFormat } = useCompany();
  const appState = useAppState().data;
  const backupSummary = appState?.lastExportedAt
    ? `Last exported ${formatTimestamp(appState.lastExportedAt, dateFormat)}`
    : 'Never exported';

  return (
    <GradientScreen header={<GradientHeader title="Settings" />}>
      <ListCard>
        <ListRow
          title={name.trim() || 'Add your company'}
          titleVariant="cardTitle"
          subtitle="Company details and logo"
          leading={<CompanyLogo />}
          chevron
          onPress={() => navigation.navigate('CompanySettings')}
        />
      </ListCard>

      <SectionLabel>Document defaults</SectionLabel>
      <DocumentDefaultsCard />

      <SectionLabel>Your data</SectionLabel>
      <ListCard>
        <SettingsRow
          icon={Archive}
          title="Backup and restore"
          subtitle={appState && backupSummary}
          onPress={() => navigation.navigate('Backup')}
        />
        <OnlineDictationRow />
        <SettingsRow
          icon={Lock}
          title="Privacy"
          subtitle="No account, and nothing is collected."
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>

      <SectionLabel>About</SectionLabel>
      <DisclaimerCard />
      <ListCard>
        <SettingsRow icon={ScrollText} title="Open-source licences" onPress={() => navigation.navigate('Licences')} />
        <SettingsRow icon={Info} title="Version" value={APP_VERSION} />
      </ListCard>
    </GradientScreen>
  );
}

function DisclaimerCard() {
  const styles = useStyles();
  const { dateFormat } = useCompany();
  const [acceptedAt] = useDeviceSetting('disclaimerAcceptedAt');
  return (
    <Card style={styles.disclaimer}>
      <View style={styles.heading}>
        <Icon icon={Scale} size={18} />
        <AppText role="heading" variant="heading">
          Disclaimer
        </AppText>
      </View>
      <AppText>{APP_DISCLAIMER}</AppText>
      {acceptedAt !== null && (
        <AppText variant="caption" color="textSecondary">
          Accepted {formatTimestamp(acceptedAt, dateFormat)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  disclaimer: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
