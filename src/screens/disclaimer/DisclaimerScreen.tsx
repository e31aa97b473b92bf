import HardHat from 'lucide-react-native/icons/hard-hat';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { GradientBackground } from '@/components/common/GradientBackground';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { Wordmark } from '@/components/common/Wordmark';
import { APP_DISCLAIMER } from '@/domain/disclaimer';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { getTimestamp } from '@/services/context';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** A shorter window needs a compact headline to show the button without scrolling. */
const MIN_FULL_HEADLINE_HEIGHT = 780;

const FEATURES = [
  { icon: WifiOff, title: 'Works with no signal', description: 'No account and no sign-in.' },
  { icon: Lock, title: 'Stays on your phone', description: 'Nothing leaves it unless you choose.' },
];

/** The button scrolls with the notice, so that a small screen cannot show it without the text that it accepts. */
export function DisclaimerScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEADLINE_HEIGHT;
  const services = useDeviceServices();
  const [, setAcceptedAt] = useDeviceSetting('disclaimerAcceptedAt');
  const accept = useAction('Could not continue', () => setAcceptedAt(getTimestamp(services)));

  return (
    <Screen lightStatusBar>
      <ScrollView bounces={false} contentContainerStyle={styles.container}>
        <View style={[styles.container, { paddingTop: insets.top }]}>
          <GradientBackground />
          <View style={styles.hero}>
            <Wordmark />
            <View style={styles.headline}>
              {!isCompact && (
                <View style={styles.logo}>
                  <Icon icon={HardHat} size={34} color="onHeader" />
                </View>
              )}
              <AppText
                role="heading"
                variant={isCompact ? 'title' : 'display'}
                color="onHeader"
                maxFontSizeMultiplier={1.3}
              >
                {'Safety documents,\nwritten on site.'}
              </AppText>
            </View>
          </View>
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.content}>
            {FEATURES.map(({ icon, title, description }) => (
              <View key={title} style={styles.feature}>
                <IconTile icon={icon} />
                <View style={styles.text}>
                  <AppText variant="heading">{title}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {description}
                  </AppText>
                </View>
              </View>
            ))}
            <Card style={styles.notice}>
              <View style={styles.noticeTitle}>
                <Icon icon={Scale} size={18} />
                <AppText role="heading" variant="heading" style={styles.text}>
                  Before you start
                </AppText>
              </View>
              <AppText color="textSecondary">{APP_DISCLAIMER}</AppText>
            </Card>
            <Button label="I understand" onPress={accept.run} style={styles.button} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radius, spacing }) => ({
  container: { flexGrow: 1 },
  hero: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.xxl + radius.sheet,
  },
  headline: { gap: spacing.lg },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.headerTileBorder,
    borderRadius: radius.card,
    backgroundColor: colors.headerTile,
  },
  sheet: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { ...contentColumn, gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  notice: { gap: spacing.sm, marginTop: spacing.sm },
  noticeTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { marginTop: spacing.md },
}));
