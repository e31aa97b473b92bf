import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { FilterChips } from '@/components/common/Chip';
import { SectionLabel } from '@/components/common/SectionLabel';
import type { DocumentDetails } from '@/domain/documents';
import type { SharePreset } from '@/domain/files';
import {
  applyPreset,
  BUILT_IN_PRESETS,
  calculatePackageTotals,
  createPresetRule,
  describePdf,
  FULL_PRESET,
  getPackageExpiryWarning,
  type PackageFormat,
  type PackageSelection,
} from '@/domain/sharePackage';
import { usePackagePdf } from '@/hooks/share/shareQueries';
import { useSharePackage } from '@/hooks/share/useSharePackage';
import { useToday } from '@/hooks/useToday';

import { PackageChecklist } from './PackageChecklist';
import { PackageFooter } from './PackageFooter';
import { PackageFormatPicker } from './PackageFormatPicker';
import { DeletePresetButton, SavePresetButton } from './PresetButtons';

interface PackageBuilderProps {
  details: DocumentDetails;
  savedPresets: SharePreset[];
}

export function PackageBuilder({ details, savedPresets }: PackageBuilderProps) {
  const today = useToday();
  // A preset stays a rule until the user changes a checkbox, so it also covers files added since the screen opened.
  const [choice, setChoice] = useState<SharePreset | PackageSelection>(FULL_PRESET);
  const [format, setFormat] = useState<PackageFormat>('files');
  const { pdf, hasFailed, getPdfPath } = usePackagePdf(details);
  const sharePackage = useSharePackage(details, getPdfPath);

  const preset = 'id' in choice ? choice : null;
  const selection = 'id' in choice ? applyPreset(choice, details) : choice;
  const totals = calculatePackageTotals(selection, details, pdf?.sizeBytes);
  const presets = [...BUILT_IN_PRESETS, ...savedPresets];
  const pendingPdfDescription = hasFailed ? 'Not made yet. Share will try again.' : 'Counting pages…';

  // Selecting a preset that covers more evidence than the user ticked would add files to this package.
  function selectSavedPreset(savedPreset: SharePreset): void {
    if (applyPreset(savedPreset, details).evidenceIds.length === selection.evidenceIds.length) setChoice(savedPreset);
  }

  return (
    <>
      <PackageChecklist
        details={details}
        selection={selection}
        onChange={setChoice}
        pdfDescription={pdf ? describePdf(pdf) : pendingPdfDescription}
        header={
          <>
            <FilterChips
              options={presets.map((option) => ({
                value: option.id,
                label: option.name,
                icon: savedPresets.includes(option) ? Bookmark : undefined,
              }))}
              value={preset?.id ?? null}
              onChange={(presetId) => setChoice(presets.find(({ id }) => id === presetId) ?? FULL_PRESET)}
            />
            {preset && totals.fileCount === 0 && (
              <Banner message={`This document has no files for “${preset.name}”.`} />
            )}
          </>
        }
        footer={
          <>
            <SectionLabel>Send as</SectionLabel>
            <PackageFormatPicker value={format} onChange={setFormat} />
            {!preset && totals.fileCount > 0 && (
              <SavePresetButton rule={createPresetRule(selection, details)} onSaved={selectSavedPreset} />
            )}
            {preset && !BUILT_IN_PRESETS.includes(preset) && (
              <DeletePresetButton preset={preset} onDeleted={() => setChoice(selection)} />
            )}
          </>
        }
      />
      <PackageFooter
        totals={totals}
        format={format}
        expiryWarning={getPackageExpiryWarning(selection, details, today)}
        onShare={() => sharePackage.run(selection, format)}
      />
    </>
  );
}
