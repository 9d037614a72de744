import { whereaboutsOn } from '@/engine/schedule';
import { DEFAULT_CLASS_MINUTES } from '@/features/jobs/timetable.logic';
import { timeOfMinute, weekdayOf } from '@/utils/dates';

import type { Availability, Commitment } from '../availability.collection';
import { changeAvailability } from '../use-availability';
import { CommitmentSheet } from './CommitmentSheet';

type Props = { availability: Availability; date: string; hour: number; onClose(): void };

/** Adds a class elsewhere from a place in her calendar. */
export function AddClassSheet({ availability, date, hour, onClose }: Props) {
  const { commitments } = availability;
  const { off, away } = whereaboutsOn(date, availability);
  const weekly = [{ day: weekdayOf(date), at: timeOfMinute(60 * hour), minutes: DEFAULT_CLASS_MINUTES }];
  // A weekly class would pause on such a day, and so not show where she tapped.
  const entry = {
    label: '',
    startDate: date,
    endDate: off || away ? date : null,
    timetable: { weekly, skip: [] },
  };

  function save(commitment: Commitment) {
    changeAvailability(availability, { commitments: [...commitments, commitment] });
    onClose();
  }

  return <CommitmentSheet entry={entry} others={commitments} onSave={save} onClose={onClose} />;
}
