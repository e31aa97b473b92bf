import Plus from 'lucide-react-native/icons/plus';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Button } from './Button';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return <Button label={label} icon={Plus} onPress={onPress} style={styles.button} />;
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, maxWidth: '90%', boxShadow: shadows.floating },
}));
