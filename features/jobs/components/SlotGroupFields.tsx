import { DateTimeField } from '@/components/fields/DateTimeField';
import { NumberField } from '@/components/fields/ParsedField';
import { RemovableRow } from '@/components/fields/RemovableRow';
import { WeekdaysField } from '@/components/fields/WeekdaysField';
import { removedAt, replacedAt } from '@/components/fields/list-edits.logic';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import { text } from '@/localization';

import { nextStart, type SlotGroup } from '../slot-groups.logic';

type Props = {
  group: SlotGroup;
  onChange(group: SlotGroup): void;
  onRemove?(): void;
  showDays: boolean;
  daysError?: string;
};

export function SlotGroupFields({ group, onChange, onRemove, showDays, daysError }: Props) {
  const { days, times, minutes } = group;
  const setTimes = (changed: string[]) => onChange({ ...group, times: changed });
  return (
    <Stack>
      {showDays && (
        <WeekdaysField
          label={text.timetable.days}
          value={days}
          error={daysError}
          onChange={(changed) => onChange({ ...group, days: changed })}
        />
      )}
      {times.map((at, index) => (
        <RemovableRow
          key={index}
          name={text.timetable.start(index + 1)}
          onRemove={times.length > 1 ? () => setTimes(removedAt(times, index)) : undefined}
        >
          <DateTimeField
            mode="time"
            label={text.timetable.start(index + 1)}
            value={at}
            onChange={(time) => setTimes(replacedAt(times, index, time))}
          />
        </RemovableRow>
      ))}
      <Button
        look="tinted"
        icon="add"
        label={text.timetable.addTime}
        onPress={() => setTimes([...times, nextStart(group)])}
      />
      <NumberField
        label={text.timetable.length}
        value={minutes}
        onChange={(length) => onChange({ ...group, minutes: length })}
      />
      {onRemove && <Button look="danger" label={text.timetable.removeGroup} onPress={onRemove} />}
    </Stack>
  );
}
