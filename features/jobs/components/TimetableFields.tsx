import { OneOfField } from '@/components/fields/ChoiceFields';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { removedAt, replacedAt } from '@/components/fields/list-edits.logic';
import { Callout } from '@/components/patterns/Callout';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { text } from '@/localization';

import { describeAmount } from '../class-labels.logic';
import { checkTimetable, datedSchema } from '../timetable.logic';
import type { DatedForm } from '../use-dated-form';
import { BLANK_GROUP, useTimetableEditor, type Rhythm } from '../use-timetable-editor';
import { DateRangeFields } from './DateRangeFields';
import { SkippedDates } from './SkippedDates';
import { SlotGroupFields } from './SlotGroupFields';

const completeSchema = datedSchema.superRefine(checkTimetable);

type Props = {
  form: DatedForm;
  rhythms: Rhythm[];
  mayBeOpen: boolean;
  /** Classes that are cancelled, or belong to the job's other postings. */
  held?: ClassSet;
  onOneDayChange?(oneDay: boolean): void;
};

export function TimetableFields({ form, rhythms, mayBeOpen, held = [], onOneDayChange }: Props) {
  const { rhythm, groups, update } = useTimetableEditor(form);
  const { timetable, startDate } = form.values;
  const complete = completeSchema.safeParse(form.values).data;

  const leftOut = complete ? intersect(classSetOf(complete), held) : [];

  const error = form.errorOf('timetable');
  const lacksDays = rhythm === 'weekly' && timetable?.weekly.length === 0;

  function chooseRhythm(chosen: Rhythm) {
    if (chosen === rhythm) return;
    update({ rhythm: chosen });
    if (chosen === 'once' || rhythm === 'once') onOneDayChange?.(chosen === 'once');
  }

  return (
    <>
      <OneOfField
        label={text.timetable.rhythm}
        hint={rhythm === 'agreed' ? text.timetable.agreedHint : null}
        options={rhythms}
        labelOf={(option) => text.timetable.rhythms[option]}
        value={rhythm}
        onChange={chooseRhythm}
      />
      {rhythm === 'once' ? (
        <DateTimeField
          mode="date"
          label={text.common.date}
          value={startDate}
          onChange={(date) => update({ date })}
          error={form.errorOf('startDate') ?? form.errorOf('endDate')}
        />
      ) : (
        <DateRangeFields form={form} mayBeOpen={mayBeOpen} />
      )}
      {timetable && (
        <>
          {groups.map((group, index) => (
            <SlotGroupFields
              key={index}
              group={group}
              showDays={rhythm === 'weekly'}
              daysError={lacksDays && index === 0 ? error : undefined}
              onChange={(changed) => update({ groups: replacedAt(groups, index, changed) })}
              onRemove={groups.length > 1 ? () => update({ groups: removedAt(groups, index) }) : undefined}
            />
          ))}
          {error && !lacksDays ? <FieldFrame error={error} /> : null}
          {rhythm === 'weekly' && (
            <Button
              look="bare"
              icon="add"
              label={text.timetable.addGroup}
              onPress={() => update({ groups: [...groups, BLANK_GROUP] })}
            />
          )}
          {rhythm === 'weekly' &&
            timetable.weekly.length > 0 &&
            datedSchema.safeParse(form.values).success && (
              <SkippedDates
                dated={form.values}
                onChange={(skip) => form.set({ timetable: { ...timetable, skip } })}
              />
            )}
          {complete && (
            <Callout
              tone="accent"
              icon="calendar-outline"
              message={describeAmount(classSetOf({ ...complete, leftOut }))}
            />
          )}
          {leftOut.length > 0 && <Callout message={text.jobs.leftOut(describeAmount(leftOut))} />}
        </>
      )}
    </>
  );
}
