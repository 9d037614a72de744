import { useState } from 'react';

import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { Sheet } from '../patterns/Sheet';
import { OneOfField } from './ChoiceFields';
import { FieldFrame } from './FieldFrame';
import { FieldPair } from './FieldPair';
import { NumberField } from './ParsedField';
import { PickerField } from './PickerField';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

type Props = FieldProps<string> & { labels: { month: string; year: string } };

/** A month and a year, as that month's first day. It is empty until both are given. */
export function MonthField({ labels, value, onChange, error }: Props) {
  const formats = useFormats();
  const [picking, setPicking] = useState(false);
  const [entry, setEntry] = useState({
    month: Number(value.slice(5, 7)),
    year: value ? Number(value.slice(0, 4)) : NaN,
  });

  function change(changes: Partial<typeof entry>) {
    const { month, year } = { ...entry, ...changes };
    setEntry({ month, year });
    setPicking(false);
    onChange(month && year ? `${year}-${String(month).padStart(2, '0')}-01` : '');
  }

  return (
    <FieldFrame error={error}>
      <FieldPair>
        <PickerField
          label={labels.month}
          shown={entry.month ? formats.monthName(entry.month) : null}
          placeholder={text.common.choose}
          icon="chevron-down"
          onPress={() => setPicking(true)}
        />
        <NumberField
          label={labels.year}
          value={entry.year}
          onChange={(year) => change({ year })}
          maxLength={4}
        />
      </FieldPair>
      {picking && (
        <Sheet title={labels.month} onClose={() => setPicking(false)}>
          <OneOfField
            label={text.filters.month}
            options={MONTHS}
            labelOf={formats.monthName}
            value={entry.month}
            onChange={(month) => change({ month })}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
