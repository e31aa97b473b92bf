import type { TextFieldProps } from '@/components/common/TextField';
import type { TextFieldKey } from '@/domain/documentFields';
import { isBlank } from '@/domain/text';

interface TextFieldDefinition extends Omit<TextFieldProps, 'label' | 'value' | 'onChangeText'> {
  getError?: (text: string) => string | undefined;
}

const requireText = (message: string) => (text: string) => (isBlank(text) ? message : undefined);

const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;
const SHORT_PARAGRAPH_INPUT = { multiline: true, minHeight: 72 } as const;

/** How the wizard presents each text field of the document row. */
export const TEXT_FIELD_TABLE = {
  title: { placeholder: 'e.g. Flat roof repair', getError: requireText('Enter a title.') },
  projectName: {
    placeholder: 'e.g. Mill Lane Primary',
    getError: requireText('Enter the project name.'),
    ...NAME_INPUT,
  },
  client: { placeholder: 'e.g. Northfield Academy Trust', ...NAME_INPUT },
  siteAddress: {
    placeholder: 'e.g. 12 Mill Lane, Leeds',
    autoComplete: 'street-address',
    ...NAME_INPUT,
    ...SHORT_PARAGRAPH_INPUT,
  },
  principalContractor: { placeholder: 'e.g. Harlow Build Ltd', ...NAME_INPUT },
  scope: {
    placeholder: 'e.g. Strip and re-cover 120 m² of flat roof above the main hall',
    multiline: true,
  },
  highRiskWorkOther: { placeholder: 'e.g. Work near a rail corridor' },
  complianceOwner: { placeholder: 'e.g. Dana Okafor, supervisor', ...NAME_INPUT },
  complianceMethod: {
    placeholder: 'e.g. Pre-start briefing and two site walks a day',
    ...SHORT_PARAGRAPH_INPUT,
  },
  controlReviewOwner: {
    placeholder: 'e.g. Sam Rivera, site manager',
    ...NAME_INPUT,
  },
  controlReviewMethod: {
    placeholder: 'e.g. Weekly, and after any incident or change of method',
    ...SHORT_PARAGRAPH_INPUT,
  },
  workersConsulted: {
    placeholder: 'e.g. Ana Baptista and Lee Marsh, at the toolbox talk',
    ...SHORT_PARAGRAPH_INPUT,
  },
  emergencyNumber: {
    placeholder: 'e.g. 112',
    hint: 'Check that this is the right number for this site.',
    keyboardType: 'phone-pad',
  },
  firstAider: { placeholder: 'e.g. Dana Okafor, 07700 900123', ...NAME_INPUT },
  assemblyPoint: { placeholder: 'e.g. Staff car park, by the east gate' },
  nearestHospital: {
    placeholder: 'e.g. City General, Great George Street, 10 minutes by road',
    ...SHORT_PARAGRAPH_INPUT,
  },
  rescuePlan: {
    placeholder: 'e.g. Two trained operatives lower the casualty with the rescue kit kept on the roof',
    multiline: true,
  },
} satisfies Record<TextFieldKey, TextFieldDefinition>;
