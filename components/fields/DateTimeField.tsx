import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useFormats, useToday } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { DATE_FORMAT } from '@/utils/dates';

import { Sheet } from '../patterns/Sheet';
import { Button } from '../primitives/Button';
import { PickerField } from './PickerField';

export type WhenFieldProps = {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange(value: string): void;
  error?: string;
};

const PATTERNS = { date: DATE_FORMAT, time: 'HH:mm' };

/** Fixed, so that neither a clock change nor a journey can shift what was picked. */
const PICKER_ZONE = 'GMT';

export function DateTimeField({ mode, label, value, onChange, error }: WhenFieldProps) {
  const formats = useFormats();
  const palette = usePalette();
  const today = useToday();
  const [picking, setPicking] = useState<Date | null>(null);

  function choose(date: Date) {
    setPicking(null);
    onChange(moment.utc(date).format(PATTERNS[mode]));
  }

  function open() {
    Keyboard.dismiss();
    const current = new Date(mode === 'time' ? `${today}T${value ?? '09:00'}Z` : `${value ?? today}T12:00Z`);
    if (Platform.OS !== 'android') return setPicking(current);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, date) => choose(date),
    });
  }

  return (
    <>
      <PickerField
        label={label}
        shown={value && formats[mode](value)}
        placeholder={text.common.choose}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={open}
        error={error}
      />
      {picking && (
        <Sheet
          title={label}
          onClose={() => setPicking(null)}
          actions={<Button label={text.common.done} onPress={() => choose(picking)} grow />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={picking}
            timeZoneName={PICKER_ZONE}
            onValueChange={(_event, date) => setPicking(date)}
            accentColor={palette.accent}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
