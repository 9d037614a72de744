import { useState } from 'react';
import { z } from 'zod';

import { OneOfField } from '@/components/fields/ChoiceFields';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { Segments } from '@/components/patterns/Segments';
import { AppText } from '@/components/primitives/AppText';
import { Chip } from '@/components/primitives/Chip';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline } from '@/components/primitives/Layout';
import { COUNTED_WEEKS } from '@/engine/classes';
import { GOALS, type PlanWish } from '@/engine/planner/goals';
import { useFormats, useToday } from '@/hooks/use-clock';
import { useSchemaForm, type FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { dateSchema } from '@/utils/date-schemas';
import { reason } from '@/utils/schemas';

const LENGTHS = [4, COUNTED_WEEKS, 12];
const MAX_CLASSES_A_WEEK = 60;

type Asked = Omit<PlanWish, 'currency'> & { from: string; weeks: number };

export const usualQuestion = (today: string): Asked => ({
  goal: 'hours',
  classesAWeek: 6,
  from: today,
  weeks: COUNTED_WEEKS,
});

function DatesSheet({ value, onChange, onClose }: FieldProps<Asked> & { onClose(): void }) {
  const today = useToday();
  const form = useSchemaForm({ from: value.from, weeks: value.weeks });
  const schema = z.object({
    from: dateSchema.refine((date) => date >= today, reason('alreadyOver')),
    weeks: z.number(),
  });

  function save(dates: typeof form.values) {
    onChange({ ...value, ...dates });
    onClose();
  }

  return (
    <FormSheet
      title={text.plan.dates}
      form={form}
      schema={schema}
      saveLabel={text.common.done}
      onSave={save}
      onClose={onClose}
    >
      <DateTimeField mode="date" label={text.plan.from} {...form.field('from')} />
      <OneOfField
        label={text.plan.length}
        options={LENGTHS}
        labelOf={text.common.weeks}
        {...form.field('weeks')}
      />
    </FormSheet>
  );
}

/** What she asks of the plan, and for when. */
export function PlanQuestion({ value, onChange }: FieldProps<Asked>) {
  const formats = useFormats();
  const [editingDates, setEditingDates] = useState(false);
  const { goal, classesAWeek, from, weeks } = value;
  const step = (by: number) => onChange({ ...value, classesAWeek: classesAWeek + by });

  return (
    <>
      <Segments
        options={GOALS}
        value={goal}
        onChange={(chosen) => onChange({ ...value, goal: chosen })}
        labelOf={(option) => text.plan.goals[option]}
      />
      {goal === 'classes' && (
        <Inline>
          <IconButton
            icon="remove-circle-outline"
            label={text.plan.fewer}
            onPress={() => step(-1)}
            disabled={classesAWeek <= 1}
          />
          <AppText kind="strong" accessibilityLiveRegion="polite" centred grow>
            {text.plan.moreClasses(classesAWeek)}
          </AppText>
          <IconButton
            icon="add-circle-outline"
            label={text.plan.more}
            onPress={() => step(1)}
            disabled={classesAWeek >= MAX_CLASSES_A_WEEK}
          />
        </Inline>
      )}
      <Inline>
        <Chip
          icon="calendar-outline"
          label={text.plan.when(formats.day(from), weeks)}
          onPress={() => setEditingDates(true)}
        />
      </Inline>
      {editingDates && (
        <DatesSheet value={value} onChange={onChange} onClose={() => setEditingDates(false)} />
      )}
    </>
  );
}
