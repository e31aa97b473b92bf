import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { DateField } from '@/components/common/DateField';
import { Field } from '@/components/common/Field';
import { FormTextField } from '@/components/form/FormTextField';
import { getKeys } from '@/domain/collections';
import type { CalendarDate } from '@/domain/dates';
import { EVIDENCE_KIND_LABELS, getExpiryStatus, type EvidenceKind } from '@/domain/workforce';
import type { EvidenceFormInput, EvidenceValues } from '@/domain/workforceForms';
import { useCompany } from '@/hooks/useCompany';
import { useToday } from '@/hooks/useToday';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ExpirySummary } from './ExpirySummary';

const TITLE_EXAMPLES: Record<EvidenceKind, string> = {
  TradeCard: 'Skilled worker card',
  Qualification: 'Level 2 diploma in roofing',
  Licence: 'Forklift licence',
  Certificate: 'First aid at work',
  Training: 'Work at height training',
  Other: 'Face fit test',
};

interface EvidenceFieldsProps {
  form: UseFormReturn<EvidenceFormInput, unknown, EvidenceValues>;
}

/** Every field of the evidence form except the file. */
export function EvidenceFields({ form: { control, setFocus, trigger } }: EvidenceFieldsProps) {
  const styles = useStyles();
  const today = useToday();
  const { dateFormat } = useCompany();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: issuedOn } = useController({ control, name: 'issuedOn' });
  const { field: expiresOn, fieldState: expiryState } = useController({ control, name: 'expiresOn' });
  const isDue = getExpiryStatus(expiresOn.value, today) !== 'valid';

  function getDateProps(field: typeof issuedOn | typeof expiresOn) {
    const changeDate = (date: CalendarDate | null) => {
      field.onChange(date);
      // The order of the two dates is reported on the expiry date, whichever of them changed.
      void trigger('expiresOn');
    };
    return { value: field.value, dateFormat, onChange: changeDate, onClear: () => changeDate(null) };
  }

  return (
    <>
      <Field label="Type">
        <View role="radiogroup" aria-label="Type" style={styles.row}>
          {getKeys(EVIDENCE_KIND_LABELS).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={EVIDENCE_KIND_LABELS[option]}
              selected={option === kind.value}
              onPress={() => kind.onChange(option)}
            />
          ))}
        </View>
      </Field>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={`e.g. ${TITLE_EXAMPLES[kind.value]}`}
        onNext={() => setFocus('number')}
      />
      <FormTextField
        control={control}
        name="number"
        label="Number"
        placeholder="e.g. 04417726"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField {...getDateProps(issuedOn)} label="Issue date" />
      <DateField
        {...getDateProps(expiresOn)}
        label="Expiry date"
        placeholder="No expiry date"
        error={expiryState.error?.message}
      />
      {isDue && !expiryState.error && <ExpirySummary expiresOn={expiresOn.value} />}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
