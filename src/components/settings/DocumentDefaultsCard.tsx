import CalendarDays from 'lucide-react-native/icons/calendar-days';
import File from 'lucide-react-native/icons/file';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { ListCard } from '@/components/common/Card';
import type { SelectOption } from '@/components/overlay/types';
import { useOverlay } from '@/components/overlay/useOverlay';
import { getKeys } from '@/domain/collections';
import { PAPER_SIZES, REGIONS, type PaperSize, type Region } from '@/domain/company';
import { DATE_FORMATS, formatCalendarDate, type CalendarDate, type DateFormat } from '@/domain/dates';
import { DOCUMENT_TYPE_LABELS } from '@/domain/documents';
import { joinText } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useCompany } from '@/hooks/useCompany';
import { useRunService } from '@/hooks/useRunService';
import { useShowError } from '@/hooks/useShowError';
import { useToday } from '@/hooks/useToday';
import { updateCompany, type CompanyFields } from '@/services/settings/editCompany';

import { RefPrefixSheet } from './RefPrefixSheet';
import { SettingsRow } from './SettingsRow';

const PAPER_DESCRIPTIONS: Record<PaperSize, string> = { A4: '210 × 297 mm', Letter: '8.5 × 11 in' };
const PAPER_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: value, description: PAPER_DESCRIPTIONS[value] }));

const TYPE_OPTIONS = getKeys(DOCUMENT_TYPE_LABELS).map((value) => ({
  value,
  label: value,
  description: DOCUMENT_TYPE_LABELS[value],
}));

/** Uses 31 December, because on a day such as 1 January two formats give the same example. */
function formatExampleDate(dateFormat: DateFormat, today: CalendarDate): string {
  return formatCalendarDate(`${today.slice(0, 4)}-12-31`, dateFormat);
}

function describeRegion(region: Region, today: CalendarDate): string {
  const { defaults, emergencyNumber } = REGIONS[region];
  return joinText([
    defaults.defaultType,
    `${defaults.paperSize} paper`,
    formatExampleDate(defaults.dateFormat, today),
    emergencyNumber && `emergency ${emergencyNumber}`,
  ]);
}

export function DocumentDefaultsCard() {
  const company = useCompany();
  const today = useToday();
  const { selectOption, showToast } = useOverlay();
  const showError = useShowError();
  const runService = useRunService();
  const [isPrefixSheetOpen, setIsPrefixSheetOpen] = useState(false);
  const changeSetting = useAction('Could not change the setting', (change: () => Promise<void>) => change());

  async function selectValue<Field extends 'defaultType' | 'dateFormat' | 'paperSize'>(
    field: Field,
    title: string,
    options: SelectOption<CompanyFields[Field]>[],
  ): Promise<void> {
    const value = await selectOption({ title, options, selectedValue: company[field] });
    if (value !== null && value !== company[field]) await runService(updateCompany, { [field]: value });
  }

  async function selectRegion(): Promise<void> {
    const options = getKeys(REGIONS).map((value) => ({
      value,
      label: REGIONS[value].label,
      description: describeRegion(value, today),
    }));
    const region = await selectOption({ title: 'Region', options, selectedValue: company.region });
    if (region === null || region === company.region) return;
    await runService(updateCompany, { region, ...REGIONS[region].defaults });

    const { defaultType, dateFormat, paperSize } = company;
    const undoChange = () => runService(updateCompany, { region: company.region, defaultType, dateFormat, paperSize });
    showToast({
      message: 'Region defaults applied',
      action: {
        label: 'Undo',
        onPress: () => void undoChange().catch((error: unknown) => showError('Could not undo', error)),
      },
    });
  }

  const dateOptions = DATE_FORMATS.map((value) => ({ value, label: formatExampleDate(value, today) }));
  return (
    <>
      <ListCard>
        <SettingsRow
          icon={Globe}
          title="Region"
          value={REGIONS[company.region].label}
          onPress={() => changeSetting.run(selectRegion)}
        />
        <SettingsRow
          icon={Tag}
          title="Default terminology"
          value={company.defaultType}
          onPress={() => changeSetting.run(() => selectValue('defaultType', 'Default terminology', TYPE_OPTIONS))}
        />
        <SettingsRow
          icon={CalendarDays}
          title="Date format"
          value={formatExampleDate(company.dateFormat, today)}
          onPress={() => changeSetting.run(() => selectValue('dateFormat', 'Date format', dateOptions))}
        />
        <SettingsRow
          icon={File}
          title="Paper size"
          value={company.paperSize}
          onPress={() => changeSetting.run(() => selectValue('paperSize', 'Paper size', PAPER_OPTIONS))}
        />
        <SettingsRow
          icon={Hash}
          title="Reference prefix"
          value={company.refPrefix}
          onPress={() => setIsPrefixSheetOpen(true)}
        />
      </ListCard>
      <RefPrefixSheet visible={isPrefixSheetOpen} onClose={() => setIsPrefixSheetOpen(false)} />
    </>
  );
}
