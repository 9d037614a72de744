import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldPair } from '@/components/fields/FieldPair';
import { RemovableRow } from '@/components/fields/RemovableRow';
import { removedAt, replacedAt } from '@/components/fields/list-edits.logic';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import type { TimeWindow } from '@/engine/schedule';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { MAX_WINDOWS_A_DAY } from '../availability.collection';
import { HOUR_PRESETS, PRESET_NAMES } from '../hours.logic';

const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';

export function WindowsField({ value, onChange, error }: FieldProps<TimeWindow[]>) {
  const words = text.availability;
  return (
    <Stack>
      <Inline wrap>
        {PRESET_NAMES.map((name) => (
          <Chip key={name} label={words.presets[name]} onPress={() => onChange(HOUR_PRESETS[name])} />
        ))}
      </Inline>
      {value.map((window, index) => {
        const change = (part: Partial<TimeWindow>) =>
          onChange(replacedAt(value, index, { ...window, ...part }));
        return (
          <RemovableRow
            key={index}
            name={words.window(index + 1)}
            onRemove={() => onChange(removedAt(value, index))}
          >
            <FieldPair>
              <DateTimeField
                mode="time"
                label={text.common.from}
                value={window.from}
                onChange={(from) => change({ from })}
              />
              <DateTimeField
                mode="time"
                label={text.common.to}
                value={window.to === END_OF_DAY ? MIDNIGHT : window.to}
                onChange={(to) => change({ to: to === MIDNIGHT ? END_OF_DAY : to })}
                error={window.to <= window.from ? error : undefined}
              />
            </FieldPair>
          </RemovableRow>
        );
      })}
      {value.length === 0 && <AppText color="quiet">{words.noHours}</AppText>}
      {value.length < MAX_WINDOWS_A_DAY && (
        <Button
          look="tinted"
          icon="add"
          label={words.addWindow}
          onPress={() =>
            onChange([...value, ...(value.length === 0 ? HOUR_PRESETS.mornings : HOUR_PRESETS.evenings)])
          }
        />
      )}
    </Stack>
  );
}
