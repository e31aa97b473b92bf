import Plus from 'lucide-react-native/icons/plus';
import { Keyboard } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { Button } from './Button';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();

  function handlePress(): void {
    // The next screen's KeyboardAvoidingView would not avoid a keyboard that a search field left open.
    Keyboard.dismiss();
    onPress();
  }

  return <Button label={label} icon={Plus} onPress={handlePress} style={styles.button} />;
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, maxWidth: '90%', boxShadow: shadows.floating },
}));
