import Archive from 'lucide-react-native/icons/archive';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconTile } from '@/components/common/IconTile';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/navigation/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** docs/privacy.md states the same facts. Change both together. */
const PRIVACY_TOPICS = [
  {
    icon: Smartphone,
    title: 'Records stay on this phone',
    text: 'Documents, workers, signatures and files are kept in the app’s own storage. Deleting the app deletes them.',
  },
  {
    icon: Share2,
    title: 'You choose what leaves',
    text: 'A file leaves only when you share it, save it or open it in another app. That app’s privacy terms then apply.',
  },
  {
    icon: Mic,
    title: 'One exception: online dictation',
    text: 'Dictation runs on the phone. If yours cannot do that, you can allow online dictation, which sends the audio to your phone’s speech provider. You are asked first, and can turn it off in Settings. SiteMethod keeps no recording.',
  },
  {
    icon: Camera,
    title: 'Camera and photos',
    text: 'SiteMethod sees only the photos and files that you pick. Location is removed from each photo that you add.',
  },
  {
    icon: Archive,
    title: 'Backups are up to you',
    text: 'Your records are left out of iCloud and Android backups, so a lost phone loses them unless you export a backup. A backup is not encrypted: keep it somewhere safe.',
  },
  {
    icon: Users,
    title: 'Other people’s details',
    text: 'Worker records and evidence are personal information. Share them only with people who need them. An approved document keeps its own copy until you delete that document.',
  },
];

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const styles = useStyles();
  return (
    <Screen header={<NavigationHeader title="Privacy" onBack={navigation.goBack} />}>
      <FormScrollView>
        <View style={styles.introduction}>
          <IconTile icon={Lock} size={56} />
          <AppText role="heading" variant="section" align="center">
            SiteMethod collects nothing
          </AppText>
          <AppText color="textSecondary" align="center">
            There is no account, no server, no tracking and no advertising.
          </AppText>
        </View>
        <ListCard>
          {PRIVACY_TOPICS.map(({ icon, title, text }) => (
            <View key={title} style={styles.topic}>
              <IconTile icon={icon} size={36} tone="neutral" />
              <View style={styles.topicText}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                <AppText color="textSecondary">{text}</AppText>
              </View>
            </View>
          ))}
        </ListCard>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  topicText: { flex: 1, gap: spacing.xs },
}));
