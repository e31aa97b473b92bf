import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';

/** Returns the first letter or digit, with its combining marks, of the first and last words of `name`. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]\p{M}*/u) ?? []);
  const [first = '?', ...others] = initials;
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 48 }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        color="accent"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.32, lineHeight: size / 2 }]}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  initials: { fontFamily: fonts.bold },
}));
