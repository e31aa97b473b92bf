import { useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/common/ActionBar';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { useAction } from '@/hooks/useAction';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { SignaturePad } from './SignaturePad';

interface SignatureCaptureProps {
  title: string;
  reference: string;
  signerName: string;
  /** What the signer declares. */
  statement: string;
  onSave: (signaturePath: string) => Promise<void>;
  onBack: () => void;
}

/** A whole screen on which one person signs. */
export function SignatureCapture({ title, reference, signerName, statement, onSave, onBack }: SignatureCaptureProps) {
  const styles = useStyles();
  const { haptics } = useDeviceServices();
  const [path, setPath] = useState('');
  const save = useAction('Could not save the signature', async () => {
    await onSave(path);
    haptics.playFeedback('success');
  });

  return (
    <Screen
      header={<NavigationHeader title={title} subtitle={reference} onBack={onBack} />}
      footer={
        <ActionBar>
          <Button label="Clear" variant="secondary" disabled={path === ''} onPress={() => setPath('')} />
          <Button label="Save signature" fill disabled={path === ''} loading={save.isRunning} onPress={save.run} />
        </ActionBar>
      }
    >
      <View style={styles.content}>
        <View style={styles.signer}>
          <Avatar name={signerName} size={64} />
          <AppText role="heading" variant="section" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {signerName}
          </AppText>
          <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {statement}
          </AppText>
        </View>
        <SignaturePad path={path} onChangePath={setPath} />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ contentColumn, spacing }) => ({
  content: { ...contentColumn, flex: 1, gap: spacing.lg, padding: spacing.lg },
  signer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxl },
}));
