import { ApparatusField } from '@/components/fields/ApparatusField';
import { AnyOfField } from '@/components/fields/ChoiceFields';
import { OptionalDateField } from '@/components/fields/OptionalDateField';
import { OptionalNumberField, ParsedField } from '@/components/fields/ParsedField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { EntryList } from '@/components/patterns/EntryList';
import { Section } from '@/components/patterns/Section';
import { Card } from '@/components/primitives/Card';
import { CLASS_TYPES, JOB_TYPES } from '@/constants/teaching';
import { CityField } from '@/features/places/components/CityField';
import { useFormats } from '@/hooks/use-clock';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { RESUME_LIMITS, type ResumeForm } from '../resume.collection';
import { splitLanguages } from '../resume.logic';
import { CertificationSheet, describeCertification, describePosition, PositionSheet } from './CareerSheets';
import { PhotoField } from './PhotoField';

export function ResumeFields({ form }: { form: SchemaForm<ResumeForm> }) {
  const formats = useFormats();
  const words = text.resumes;
  return (
    <>
      <Card>
        <PhotoField name={form.values.displayName} addLabel={words.addPhoto} {...form.field('photoUrl')} />
        <TextField
          label={words.name}
          limit={RESUME_LIMITS.displayName}
          autoComplete="name"
          autoCapitalize="words"
          {...form.field('displayName')}
        />
        <TextField
          label={words.headline}
          hint={words.headlineHint}
          limit={RESUME_LIMITS.headline}
          {...form.field('headline')}
        />
        <CityField label={words.homeCity} {...form.field('place')} />
        <ApparatusField label={words.apparatus} {...form.field('apparatus')} />
        <AnyOfField
          label={words.jobTypes}
          options={JOB_TYPES}
          labelOf={(type) => text.jobTypes[type]}
          {...form.field('jobTypesWanted')}
        />
      </Card>
      <Section title={words.experience} hint={words.optional}>
        <TextField label={words.bio} limit={RESUME_LIMITS.bio} multiline {...form.field('bio')} />
        <AnyOfField
          label={words.classTypes}
          options={CLASS_TYPES}
          labelOf={(type) => text.classTypes[type]}
          {...form.field('classTypes')}
        />
        <OptionalNumberField label={words.yearsTeaching} {...form.field('yearsTeaching')} />
        <ParsedField
          label={words.languages}
          hint={words.languagesHint}
          parse={splitLanguages}
          print={(languages) => languages.join(', ')}
          {...form.field('languages')}
        />
      </Section>
      <Section title={words.certifications}>
        <EntryList
          addLabel={words.addCertification}
          describe={describeCertification}
          Editor={CertificationSheet}
          {...form.field('certifications')}
        />
      </Section>
      <Section title={text.papers.title} hint={text.papers.hint}>
        <OptionalDateField label={text.papers.insuranceExpires} {...form.field('insuranceExpires')} />
        <OptionalDateField label={text.papers.firstAidExpires} {...form.field('firstAidExpires')} />
      </Section>
      <Section title={words.history}>
        <EntryList
          addLabel={words.addPosition}
          describe={(position) => describePosition(position, formats)}
          Editor={PositionSheet}
          {...form.field('history')}
        />
      </Section>
      <Card>
        <TextField
          label={words.availability}
          hint={words.availabilityHint}
          limit={RESUME_LIMITS.availability}
          {...form.field('availability')}
        />
        <SwitchField label={words.relocate} hint={words.relocateHint} {...form.field('relocate')} />
      </Card>
    </>
  );
}
