import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { Keyboard, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { TextField, type TextFieldProps } from '@/components/common/TextField';
import { useDictation } from '@/hooks/dictation/useDictation';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DictationStatus } from './DictationStatus';

/** A long text field with a microphone button. */
export function DictationTextField(props: Omit<TextFieldProps, 'accessory'>) {
  const styles = useStyles();
  const dictation = useDictation(props);

  function startDictation(): void {
    // The keyboard would cover the transcript and any failure, which appear below the field.
    Keyboard.dismiss();
    dictation.startDictation();
  }

  const microphoneButton = dictation.isListening ? (
    <IconButton icon={Square} variant="filled" accessibilityLabel="Stop dictation" onPress={dictation.stopListening} />
  ) : (
    <IconButton icon={Mic} variant="tinted" accessibilityLabel={`Dictate ${props.label}`} onPress={startDictation} />
  );

  return (
    <View style={styles.container}>
      <TextField {...props} multiline accessory={!dictation.isDenied && microphoneButton} />
      <DictationStatus dictation={dictation} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
}));
