import { useState } from 'react';

import { EntryList } from '@/components/patterns/EntryList';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { datesOf } from '@/engine/timetable';
import { describeDates, describeSlots } from '@/features/jobs/class-labels.logic';
import { placeLabel } from '@/features/places/place.logic';
import { useFormats, useToday } from '@/hooks/use-clock';
import { text } from '@/localization';

import type { Availability, Commitment } from '../availability.collection';
import { describeWindows } from '../hours.logic';
import { changeAvailability } from '../use-availability';
import { CommitmentSheet } from './CommitmentSheet';
import { TimeOffSheet, TripSheet } from './DatedEntrySheets';
import { DaySheet } from './DaySheet';

export function DatedEntries({ availability }: { availability: Availability }) {
  const formats = useFormats();
  const today = useToday();
  const [editedDate, setEditedDate] = useState<string | null>(null);
  const words = text.availability;
  const change = (changes: Partial<Availability>) => changeAvailability(availability, changes);
  const overrides = availability.overrides
    .filter(({ date }) => date >= today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));

  const describeCommitment = (commitment: Commitment) => ({
    title: commitment.label || text.calendar.kinds.outside,
    detail: [
      describeSlots(commitment.timetable?.weekly ?? [], formats),
      describeDates(commitment, formats),
      commitment.place && placeLabel(commitment.place),
    ]
      .filter(Boolean)
      .join('\n'),
  });

  return (
    <>
      <Section title={words.commitments} hint={`${words.commitmentsHint} ${words.pauseHint}`}>
        <EntryList
          value={availability.commitments}
          onChange={(commitments) => change({ commitments })}
          shows={(commitment) => datesOf(commitment).to >= today}
          addLabel={words.addCommitment}
          describe={describeCommitment}
          Editor={CommitmentSheet}
        />
      </Section>
      <Section title={words.timeOff}>
        <EntryList
          value={availability.timeOff}
          onChange={(timeOff) => change({ timeOff })}
          shows={({ to }) => to >= today}
          orderBy={({ from }) => from}
          addLabel={words.addTimeOff}
          describe={(range) => ({ title: formats.range(range) })}
          Editor={TimeOffSheet}
        />
      </Section>
      <Section title={words.trips} hint={words.tripsHint}>
        <EntryList
          value={availability.trips}
          onChange={(trips) => change({ trips })}
          shows={({ to }) => to >= today}
          orderBy={({ from }) => from}
          addLabel={words.addTrip}
          describe={(trip) => ({ title: placeLabel(trip.place), detail: formats.range(trip) })}
          Editor={TripSheet}
        />
      </Section>
      <Section title={words.overrides} hint={words.overridesHint}>
        {overrides.map(({ date, windows }) => (
          <LinkRow
            key={date}
            title={formats.day(date)}
            detail={describeWindows(windows, formats)}
            onPress={() => setEditedDate(date)}
          />
        ))}
      </Section>
      {editedDate && (
        <DaySheet
          availability={availability}
          date={editedDate}

          onClose={() => setEditedDate(null)}
        />
      )}
    </>
  );
}
