import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FindingTarget } from '@/domain/approval';
import type { SignOffRole } from '@/domain/signOff';

export type TabParamList = {
  Documents: undefined;
  Workforce: undefined;
  HazardLibrary: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  NewDocument: { duplicateSourceId?: string } | undefined;
  DocumentOverview: { documentId: string };
  VersionHistory: { documentId: string };
  /** Compares `documentId` with its previous version. */
  VersionComparison: { documentId: string };

  /** Opens at `target`, or where the author left off. Read-only where the document's status requires it. */
  Wizard: { documentId: string; target?: FindingTarget };
  HazardEditor: { documentId: string; hazardId: string };
  AddHazard: { documentId: string; title?: string };
  /** Without `substanceId`, adds a substance. */
  SubstanceEditor: { documentId: string; substanceId?: string };
  Signature: { documentId: string; role: SignOffRole };
  Briefing: { documentId: string };

  Attachments: { documentId: string };
  /** `path` is absolute. */
  ImagePreview: { path: string; title: string };
  SharePackage: { documentId: string };

  WorkerDetail: { workerId: string };
  /** Without `workerId`, adds a worker. */
  WorkerForm: { workerId?: string } | undefined;
  /** Without `evidenceId`, adds evidence, and links it to the Draft `linkDocumentId` when that is given. */
  EvidenceForm: { workerId: string; evidenceId?: string; linkDocumentId?: string };

  LibraryHazardDetail: { templateId: string };
  /** Edits the custom hazard `templateId`, or adds one, starting from `copySourceId` when it is given. */
  LibraryHazardForm: { templateId?: string; copySourceId?: string } | undefined;

  CompanySettings: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
