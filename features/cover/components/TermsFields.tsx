import { useState } from 'react';

import { ApparatusField } from '@/components/fields/ApparatusField';
import { OneOfField } from '@/components/fields/ChoiceFields';
import { NumberField } from '@/components/fields/ParsedField';
import { LinkRow } from '@/components/patterns/LinkRow';
import { RateField } from '@/features/pay/components/RateField';
import { describeRate } from '@/features/pay/rate.logic';
import { apparatusLabel } from '@/features/profiles/apparatus.logic';
import { siteTitle, type Site } from '@/features/profiles/site.logic';
import { useFormats } from '@/hooks/use-clock';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { currencyOf } from '@/utils/currencies';

import type { StandingAlone } from '../cover.logic';

type Form = {
  values: StandingAlone;
  field<Name extends keyof StandingAlone>(name: Name): FieldProps<StandingAlone[Name]>;
};

const TERMS = ['siteId', 'apparatus', 'minutes', 'rate'] as const;

/** What seldom changes from one request to the next. It is one line until it has to. */
export function TermsFields({ form, sites, site }: { form: Form; sites: Site[]; site: Site }) {
  const formats = useFormats();
  const { apparatus, minutes, rate } = form.values;
  const [expanded, setExpanded] = useState(false);
  const needsLook = !rate || TERMS.some((name) => form.field(name).error);
  if (needsLook && !expanded) setExpanded(true);

  if (rate && !expanded) {
    const terms = [
      siteTitle(site),
      apparatusLabel(apparatus),
      text.common.minutes(minutes),
      describeRate(rate, formats),
    ];
    return (
      <LinkRow
        icon="create-outline"
        title={terms.join(' · ')}
        detail={text.cover.details}
        onPress={() => setExpanded(true)}
      />
    );
  }

  return (
    <>
      <RateField
        label={text.jobs.rate}
        hint={text.cover.rateHint}
        defaultCurrency={currencyOf(site.place.country)}
        {...form.field('rate')}
      />
      {sites.length > 1 && (
        <OneOfField
          label={text.sites.site}
          options={sites.map(({ id }) => id)}
          labelOf={(id) => siteTitle(sites.find((one) => one.id === id) ?? site)}
          {...form.field('siteId')}
          value={site.id}
        />
      )}
      <ApparatusField label={text.jobs.apparatus} {...form.field('apparatus')} />
      <NumberField label={text.timetable.length} {...form.field('minutes')} />
    </>
  );
}
