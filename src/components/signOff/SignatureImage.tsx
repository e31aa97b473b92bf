import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SIGNATURE_VIEW_BOX } from '@/domain/signOff';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/useTheme';

/** Draws `path` across its parent, which must have the aspect ratio of `SIGNATURE_VIEW_BOX`. */
export function SignatureInk({ path, strokeWidth }: { path: string; strokeWidth: number }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.onPaper}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface SignatureImageProps {
  path: string;
  signerName: string;
  width?: number;
}

export function SignatureImage({ path, signerName, width = 88 }: SignatureImageProps) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Signature of ${signerName}`} style={[styles.paper, { width }]}>
      <SignatureInk path={path} strokeWidth={(1.4 * SIGNATURE_VIEW_BOX.width) / width} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  paper: {
    alignSelf: 'center',
    aspectRatio: SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
