import { useMemo } from 'react';

import type { Dated } from '@/engine/timetable';

export type DatedForm = {
  values: Dated;
  set(changes: Partial<Dated>): void;
  errorOf(name: 'startDate' | 'endDate' | 'timetable'): string | undefined;
};

/** A form's dates and timetable alone, so that typing in its other fields does not redraw them. */
export function useDatedForm({ values, set, errorOf }: DatedForm): DatedForm {
  const { startDate, endDate, timetable } = values;
  const startError = errorOf('startDate');
  const endError = errorOf('endDate');
  const timetableError = errorOf('timetable');

  return useMemo(() => {
    const errors = { startDate: startError, endDate: endError, timetable: timetableError };
    return { values: { startDate, endDate, timetable }, set, errorOf: (name) => errors[name] };
  }, [startDate, endDate, timetable, set, startError, endError, timetableError]);
}
