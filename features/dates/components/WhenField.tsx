import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { PickerField } from '@/components/fields/PickerField';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { useFormats } from '../clock-store';
import { DATE_FORMAT } from '../days.logic';

export type WhenFieldProps = {
  mode: 'date' | 'time';
  label: string;
  value: string | null;
  onChange(value: string): void;
  error?: string;
};

const PATTERNS = { date: DATE_FORMAT, time: 'HH:mm' };

/** Noon, or a day with no clock change, so that the phone's own zone cannot shift what was picked. */
function pickerValue(mode: WhenFieldProps['mode'], value: string | null) {
  if (mode === 'time') return moment(`2001-01-15T${value ?? '09:00'}`).toDate();
  return (value ? moment(`${value}T12:00`) : moment()).toDate();
}

export function WhenField({ mode, label, value, onChange, error }: WhenFieldProps) {
  const formats = useFormats();
  const palette = usePalette();
  const [picking, setPicking] = useState<Date | null>(null);

  function choose(date: Date) {
    setPicking(null);
    onChange(moment(date).format(PATTERNS[mode]));
  }

  function open() {
    Keyboard.dismiss();
    const current = pickerValue(mode, value);
    if (Platform.OS !== 'android') return setPicking(current);
    DateTimePickerAndroid.open({ mode, value: current, onValueChange: (_event, date) => choose(date) });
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
            onValueChange={(_event, date) => setPicking(date)}
            accentColor={palette.accent}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
