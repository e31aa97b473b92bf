import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormScrollView } from '@/components/common/FormScrollView';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AccentPicker } from '@/components/settings/AccentPicker';
import { CompanyTextField } from '@/components/settings/CompanyTextField';
import { LogoCard } from '@/components/settings/LogoCard';
import { PdfHeaderPreview } from '@/components/settings/PdfHeaderPreview';
import { useSaveStatusLabel } from '@/hooks/useSaveQueue';
import type { ScreenProps } from '@/navigation/types';

/** The preview stays in the header, so it is visible whichever field is being edited. */
function CompanyHeader({ onBack }: { onBack: () => void }) {
  return (
    <NavigationHeader title="Company" subtitle={`On every PDF page · ${useSaveStatusLabel()}`} onBack={onBack}>
      <PdfHeaderPreview />
    </NavigationHeader>
  );
}

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>) {
  const addressRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const regNoRef = useRef<TextInput>(null);
  return (
    <Screen header={<CompanyHeader onBack={navigation.goBack} />}>
      <FormScrollView>
        <LogoCard />
        <CompanyTextField
          field="name"
          label="Company name"
          placeholder="e.g. Acme Roofing Ltd"
          autoCapitalize="words"
          textContentType="organizationName"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => addressRef.current?.focus()}
        />
        <CompanyTextField
          ref={addressRef}
          field="address"
          label="Address"
          placeholder="e.g. 12 Example Street, Leeds"
          autoCapitalize="words"
          autoComplete="street-address"
          multiline
          minHeight={76}
        />
        <CompanyTextField
          field="phone"
          label="Phone"
          placeholder="e.g. 0113 496 0000"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <CompanyTextField
          ref={emailRef}
          field="email"
          label="Email"
          placeholder="e.g. office@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => regNoRef.current?.focus()}
        />
        <CompanyTextField
          ref={regNoRef}
          field="regNo"
          label="Registration number"
          placeholder="e.g. 01234567"
          hint="A company number, ABN or licence number. Printed under document control."
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <SectionLabel>PDF accent colour</SectionLabel>
        <AccentPicker />
      </FormScrollView>
    </Screen>
  );
}
