import { ScrollView, StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';
import { Words } from '../primitives/Words';

type Props<Option> = {
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
  labelOf(option: NoInfer<Option>): string;
};

/** Tabs in a capsule, which scrolls sideways when they do not fit. */
export function Segments<const Option extends string | number>({
  options,
  value,
  onChange,
  labelOf,
}: Props<Option>) {
  const palette = usePalette();
  return (
    <View style={[styles.capsule, { backgroundColor: palette.card, borderColor: palette.line }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Inline role="tablist" gap={null} style={{ flexGrow: 1 }}>
          {options.map((option) => (
            <Tappable
              key={option}
              role="tab"
              aria-selected={option === value}
              onPress={() => onChange(option)}
              style={[styles.segment, option === value && { backgroundColor: palette.accent }]}
            >
              <Words kind="strong" color={option === value ? 'onAccent' : 'quiet'} centred>
                {labelOf(option)}
              </Words>
            </Tappable>
          ))}
        </Inline>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: CORNER.pill, borderWidth: 1, overflow: 'hidden' },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.snug, borderRadius: CORNER.pill },
});
