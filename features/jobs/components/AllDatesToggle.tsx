import { AppText } from '@/components/primitives/AppText';
import { Tappable } from '@/components/primitives/Tappable';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

export function AllDatesToggle({ value, onChange }: FieldProps<boolean>) {
  return (
    <Tappable aria-expanded={value} onPress={() => onChange(!value)}>
      <AppText kind="strong" color="accent">
        {value ? text.timetable.showFewer : text.timetable.showAll}
      </AppText>
    </Tappable>
  );
}
