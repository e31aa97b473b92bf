import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { parseInterruptedForm } from '@/domain/workforceForms';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useSaveQueue } from '@/hooks/useSaveQueue';
import { AttachmentsScreen } from '@/screens/attachments/AttachmentsScreen';
import { ImagePreviewScreen } from '@/screens/attachments/ImagePreviewScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { DisclaimerScreen } from '@/screens/disclaimer/DisclaimerScreen';
import { DocumentOverviewScreen } from '@/screens/documents/DocumentOverviewScreen';
import { NewDocumentScreen } from '@/screens/documents/NewDocumentScreen';
import { VersionComparisonScreen } from '@/screens/documents/VersionComparisonScreen';
import { VersionHistoryScreen } from '@/screens/documents/VersionHistoryScreen';
import { AddHazardScreen } from '@/screens/hazards/AddHazardScreen';
import { HazardEditorScreen } from '@/screens/hazards/HazardEditorScreen';
import { LibraryHazardDetailScreen } from '@/screens/hazards/LibraryHazardDetailScreen';
import { LibraryHazardFormScreen } from '@/screens/hazards/LibraryHazardFormScreen';
import { CompanySettingsScreen } from '@/screens/settings/CompanySettingsScreen';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SharePackageScreen } from '@/screens/share/SharePackageScreen';
import { BriefingScreen } from '@/screens/signOff/BriefingScreen';
import { SignatureScreen } from '@/screens/signOff/SignatureScreen';
import { SubstanceEditorScreen } from '@/screens/wizard/SubstanceEditorScreen';
import { WizardScreen } from '@/screens/wizard/WizardScreen';
import { EvidenceFormScreen } from '@/screens/workforce/EvidenceFormScreen';
import { WorkerDetailScreen } from '@/screens/workforce/WorkerDetailScreen';
import { WorkerFormScreen } from '@/screens/workforce/WorkerFormScreen';
import { useReducedMotion } from '@/theme/useReducedMotion';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A signature stroke must not start the back swipe. */
const DRAWING_SCREEN_OPTIONS = { gestureEnabled: false };

/** From iOS 26 the back swipe can start anywhere, so it would take over a slider's drag. This keeps it to the edge. */
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** Reopens the evidence form when Android ended the process while the camera was open. */
function getInitialState(interruptedForm: string | null): InitialState | undefined {
  const params = parseInterruptedForm(interruptedForm)?.params;
  if (!params) return undefined;
  return {
    routes: [
      { name: 'Tabs', params: { screen: 'Workforce' } },
      { name: 'WorkerDetail', params: { workerId: params.workerId } },
      { name: 'EvidenceForm', params },
    ],
  };
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isReducedMotion = useReducedMotion();
  const { requestFlush } = useSaveQueue();
  const [disclaimerAcceptedAt] = useDeviceSetting('disclaimerAcceptedAt');
  const [interruptedForm] = useDeviceSetting('interruptedEvidenceForm');
  const [initialState] = useState(() => getInitialState(interruptedForm));

  return (
    <NavigationContainer theme={theme} initialState={initialState} onStateChange={requestFlush}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}>
        {disclaimerAcceptedAt === null ? (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
            <Stack.Screen name="DocumentOverview" component={DocumentOverviewScreen} />
            <Stack.Screen name="VersionHistory" component={VersionHistoryScreen} />
            <Stack.Screen name="VersionComparison" component={VersionComparisonScreen} />
            <Stack.Screen name="Wizard" component={WizardScreen} />
            <Stack.Screen name="HazardEditor" component={HazardEditorScreen} options={SLIDER_SCREEN_OPTIONS} />
            <Stack.Screen name="AddHazard" component={AddHazardScreen} />
            <Stack.Screen name="SubstanceEditor" component={SubstanceEditorScreen} />
            <Stack.Screen name="Signature" component={SignatureScreen} options={DRAWING_SCREEN_OPTIONS} />
            <Stack.Screen name="Briefing" component={BriefingScreen} options={DRAWING_SCREEN_OPTIONS} />
            <Stack.Screen name="Attachments" component={AttachmentsScreen} />
            <Stack.Screen name="ImagePreview" component={ImagePreviewScreen} />
            <Stack.Screen name="SharePackage" component={SharePackageScreen} />
            <Stack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
            <Stack.Screen name="WorkerForm" component={WorkerFormScreen} />
            <Stack.Screen name="EvidenceForm" component={EvidenceFormScreen} />
            <Stack.Screen name="LibraryHazardDetail" component={LibraryHazardDetailScreen} />
            <Stack.Screen name="LibraryHazardForm" component={LibraryHazardFormScreen} />
            <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
