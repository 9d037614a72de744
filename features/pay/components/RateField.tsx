import { useState } from 'react';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { TextField } from '@/components/fields/TextField';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { PAY_UNITS, type Rate } from '@/engine/pay';
import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { sameValue } from '@/utils/edits';

import { printAmount, readAmount } from '../amounts.logic';
import { describeRate } from '../rate.logic';
import { CurrencyField } from './CurrencyField';

type Props = FieldProps<Rate | null> & { label: string; hint: string; defaultCurrency: string };

/** What she has entered. `currency` follows the default, as null, until she types or chooses. */
type Entry = { typed: string; currency: string | null; per: Rate['per']; value: Rate | null };

const entryOf = (value: Rate | null): Entry => ({
  typed: value ? printAmount(value) : '',
  currency: value?.currency ?? null,
  per: value?.per ?? 'class',
  value,
});

/** Null when empty. An amount that is not clear is 0, which no form accepts. */
function rateOf(typed: string, currency: string, per: Rate['per']): Rate | null {
  if (!typed.trim()) return null;
  const reading = readAmount(typed, currency);
  return reading.kind === 'clear' ? { ...reading.money, per } : { amount: 0, currency, per };
}

export function RateField({ label, hint, defaultCurrency, value, onChange, error }: Props) {
  const formats = useFormats();
  const [entry, setEntry] = useState(() => entryOf(value));
  if (!sameValue(entry.value, value)) setEntry(entryOf(value));

  const currency = value?.currency ?? entry.currency ?? defaultCurrency;
  const reading = readAmount(entry.typed, currency);
  const words = text.pay;

  function change(changes: Partial<Entry>) {
    const next = { ...entry, currency: entry.currency ?? defaultCurrency, ...changes };
    const rate = rateOf(next.typed, next.currency ?? defaultCurrency, next.per);
    setEntry({ ...next, value: rate });
    onChange(rate);
  }

  function chooseCurrency(chosen: string) {
    // A typed sign would otherwise overrule her choice.
    const typed = reading.kind === 'clear' ? printAmount(reading.money) : entry.typed;
    change({ currency: chosen, typed });
  }

  function question() {
    if (reading.kind === 'ambiguous') return words.whichAmount(reading.choices.map(formats.money));
    return reading.kind === 'otherCurrency' ? words.whichCurrency(reading.sign, currency) : undefined;
  }

  return (
    <Stack gap="sm">
      <FieldPair>
        <TextField
          label={label}
          inputMode="decimal"
          autoCorrect={false}
          value={entry.typed}
          onChange={(typed) => change({ typed })}
        />
        <CurrencyField value={currency} onChange={chooseCurrency} />
      </FieldPair>
      <FieldFrame error={question() ?? error} hint={value?.amount ? describeRate(value, formats) : hint}>
        <Inline wrap role="radiogroup" aria-label={words.per}>
          {PAY_UNITS.map((per) => (
            <Chip
              key={per}
              role="radio"
              label={words.units[per]}
              selected={per === entry.per}
              onPress={() => change({ per })}
            />
          ))}
        </Inline>
      </FieldFrame>
      {reading.kind === 'ambiguous' && (
        <Inline wrap>
          {reading.choices.map((money) => (
            <Chip
              key={money.amount}
              label={formats.money(money)}
              onPress={() => change({ typed: printAmount(money), currency: money.currency })}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}
