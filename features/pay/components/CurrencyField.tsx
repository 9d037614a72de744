import { useState } from 'react';

import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Sheet } from '@/components/patterns/Sheet';
import { countryName, searchCountries } from '@/features/places/areas.logic';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { CURRENCIES, currencyOf } from '@/utils/currencies';
import { fold } from '@/utils/fold';

const MAX_SHOWN = 12;

function currenciesMatching(typed: string) {
  const code = fold(typed).toUpperCase();
  if (!code) return [];
  return [
    ...CURRENCIES.filter((currency) => currency.startsWith(code)).map((currency) => ({
      currency,
      country: null,
    })),
    ...searchCountries(typed).map((country) => ({
      currency: currencyOf(country),
      country: countryName(country),
    })),
  ].slice(0, MAX_SHOWN);
}

export function CurrencyField({ value, onChange }: FieldProps<string>) {
  const [typed, setTyped] = useState<string | null>(null);
  const found = currenciesMatching(typed ?? '');
  const words = text.pay;

  function pick(currency: string) {
    setTyped(null);
    onChange(currency);
  }

  return (
    <>
      <PickerField
        label={words.currency}
        shown={value}
        placeholder={text.common.choose}
        icon="chevron-down"
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet title={words.currency} onClose={() => setTyped(null)} tall>
          <TextField
            label={words.searchCurrency}
            hint={typed.trim() && found.length === 0 ? words.noCurrency : words.searchCurrencyHint}
            value={typed}
            onChange={setTyped}
            autoFocus
            autoCorrect={false}
            maxLength={100}
          />
          {found.map(({ currency, country }) => (
            <LinkRow
              key={currency + country}
              title={currency}
              detail={country}
              onPress={() => pick(currency)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
