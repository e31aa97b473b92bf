import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';

export function Wordmark() {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <AppText
        aria-label="SiteMethod"
        variant="captionStrong"
        color="onHeader"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        SITEMETHOD
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, spacing }) => ({
  rule: { alignSelf: 'flex-start', paddingBottom: spacing.xs, borderBottomWidth: 1, borderColor: colors.headerRule },
  text: { fontFamily: fonts.bold, letterSpacing: 4 },
}));
