import { SelectField } from '@/components/common/SelectField';
import { getKeys } from '@/domain/collections';
import { HAZARD_CATEGORY_LABELS, type HazardCategory } from '@/domain/hazards';

import { HAZARD_CATEGORY_ICONS } from './categoryIcons';

interface CategoryFieldProps {
  value: HazardCategory;
  onChange: (category: HazardCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const options = getKeys(HAZARD_CATEGORY_LABELS).map((category) => ({
    value: category,
    label: HAZARD_CATEGORY_LABELS[category],
    icon: HAZARD_CATEGORY_ICONS[category],
  }));
  return <SelectField label="Category" options={options} value={value} onChange={onChange} />;
}
