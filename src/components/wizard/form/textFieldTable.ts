import type { TextFieldProps } from '@/components/common/TextField';
import { isBlank } from '@/domain/text';
import type { EditableFields } from '@/services/documents/editFields';

interface TextFieldDefinition extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  getError?: (text: string) => string | undefined;
}

const requireText = (message: string) => (text: string) => (isBlank(text) ? message : undefined);

const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;
const SHORT_PARAGRAPH_INPUT = { multiline: true, minHeight: 72 } as const;

/** How the wizard presents each text field of the document row. */
export const TEXT_FIELD_TABLE = {
  title: { label: 'Title', placeholder: 'e.g. Flat roof repair', getError: requireText('Enter a title.') },
  projectName: {
    label: 'Project name',
    placeholder: 'e.g. Mill Lane Primary',
    getError: requireText('Enter the project name.'),
    ...NAME_INPUT,
  },
  client: { label: 'Client', placeholder: 'e.g. Northfield Academy Trust', ...NAME_INPUT },
  siteAddress: {
    label: 'Site address',
    placeholder: 'e.g. 12 Mill Lane, Leeds',
    autoComplete: 'street-address',
    ...NAME_INPUT,
    ...SHORT_PARAGRAPH_INPUT,
  },
  principalContractor: { label: 'Principal contractor', placeholder: 'e.g. Harlow Build Ltd', ...NAME_INPUT },
  scope: {
    label: 'Scope of work',
    placeholder: 'e.g. Strip and re-cover 120 m² of flat roof above the main hall',
    multiline: true,
  },
  highRiskWorkOther: { label: 'Other high-risk work', placeholder: 'e.g. Work near a rail corridor' },
  complianceOwner: { label: 'Who ensures compliance', placeholder: 'e.g. Dana Okafor, supervisor', ...NAME_INPUT },
  complianceMethod: {
    label: 'How compliance is ensured',
    placeholder: 'e.g. Pre-start briefing and two site walks a day',
    ...SHORT_PARAGRAPH_INPUT,
  },
  controlReviewOwner: {
    label: 'Who reviews the controls',
    placeholder: 'e.g. Sam Rivera, site manager',
    ...NAME_INPUT,
  },
  controlReviewMethod: {
    label: 'How the controls are reviewed',
    placeholder: 'e.g. Weekly, and after any incident or change of method',
    ...SHORT_PARAGRAPH_INPUT,
  },
  workersConsulted: {
    label: 'Workers consulted',
    placeholder: 'e.g. Ana Baptista and Lee Marsh, at the toolbox talk',
    ...SHORT_PARAGRAPH_INPUT,
  },
  emergencyNumber: {
    label: 'Emergency number',
    placeholder: 'e.g. 112',
    hint: 'Check that this is the right number for this site.',
    keyboardType: 'phone-pad',
  },
  firstAider: { label: 'First aider', placeholder: 'e.g. Dana Okafor, 07700 900123', ...NAME_INPUT },
  assemblyPoint: { label: 'Assembly point', placeholder: 'e.g. Staff car park, by the east gate' },
  nearestHospital: {
    label: 'Nearest hospital',
    placeholder: 'e.g. City General, Great George Street, 10 minutes by road',
    ...SHORT_PARAGRAPH_INPUT,
  },
  rescuePlan: {
    label: 'Rescue plan',
    placeholder: 'e.g. Two trained operatives lower the casualty with the rescue kit kept on the roof',
    multiline: true,
  },
} satisfies Partial<Record<keyof EditableFields, TextFieldDefinition>>;

export type TextFieldKey = keyof typeof TEXT_FIELD_TABLE;
