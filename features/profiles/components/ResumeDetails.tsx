import type { PropsWithChildren } from 'react';

import { Fact } from '@/components/patterns/Fact';
import { Section } from '@/components/patterns/Section';
import { AppText } from '@/components/primitives/AppText';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { placeLabel } from '@/features/places/place.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { apparatusLabel } from '../apparatus.logic';
import type { Resume } from '../resume.collection';
import { describeCertification, describePosition } from './CareerSheets';
import { Papers } from './Papers';
import { ProfileHeader } from './ProfileHeader';

function Entries({ title, entries }: { title: string; entries: { title: string; detail: string }[] }) {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {entries.map((entry, index) => (
        <Inline key={index}>
          <Caption {...entry} />
        </Inline>
      ))}
    </Section>
  );
}

export function ResumeDetails({ resume, children }: PropsWithChildren<{ resume: Resume }>) {
  const formats = useFormats();
  const words = text.resumes;
  return (
    <>
      <ProfileHeader
        userId={resume.id}
        name={resume.displayName}
        thumbnail={resume.photoUrl}
        tagline={resume.headline}
      />
      {children}
      <Card>
        <Fact icon="location-outline">{resume.place && placeLabel(resume.place)}</Fact>
        <Fact icon="airplane-outline">{resume.relocate && words.relocate}</Fact>
        <Fact icon="ribbon-outline">
          {resume.yearsTeaching !== null && words.years(resume.yearsTeaching)}
        </Fact>
        <Fact icon="barbell-outline">{apparatusLabel(resume.apparatus)}</Fact>
        <Fact icon="people-outline">{resume.classTypes.map((type) => text.classTypes[type]).join(', ')}</Fact>
        <Fact icon="language-outline">{resume.languages.join(', ')}</Fact>
        <Fact icon="briefcase-outline">
          {words.wants(resume.jobTypesWanted.map((type) => text.jobTypes[type]))}
        </Fact>
        <Fact icon="time-outline">{resume.availability}</Fact>
        <Papers resume={resume} />
      </Card>
      {resume.bio ? (
        <Section title={words.bio}>
          <AppText selectable>{resume.bio}</AppText>
        </Section>
      ) : null}
      <Entries title={words.certifications} entries={resume.certifications.map(describeCertification)} />
      <Entries
        title={words.history}
        entries={resume.history.map((position) => describePosition(position, formats))}
      />
    </>
  );
}
