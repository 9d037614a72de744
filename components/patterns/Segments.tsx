import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Inline } from '../primitives/Layout';
import { Tappable } from '../primitives/Tappable';
import { AppText } from '../primitives/AppText';

type Props<Option> = {
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
  labelOf(option: NoInfer<Option>): string;
  countOf?(option: NoInfer<Option>): number;
};

/** Tabs in a capsule, on more than one line when they do not fit. */
export function Segments<const Option extends string | number>({
  options,
  value,
  onChange,
  labelOf,
  countOf,
}: Props<Option>) {
  const palette = usePalette();
  return (
    <Inline
      role="tablist"
      wrap
      gap={null}
      style={[styles.capsule, { backgroundColor: palette.card, borderColor: palette.line }]}
    >
      {options.map((option) => {
        const color = option === value ? 'onAccent' : 'quiet';
        return (
          <Tappable
            key={option}
            role="tab"
            aria-label={[labelOf(option), countOf?.(option)].join(' ').trim()}
            aria-selected={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && { backgroundColor: palette.accent }]}
          >
            <AppText kind="strong" color={color} centred>
              {(countOf ?? labelOf)(option)}
            </AppText>
            {countOf && (
              <AppText kind="tag" color={color} centred>
                {labelOf(option)}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  capsule: { alignItems: 'stretch', borderRadius: TOUCH_TARGET / 2 + 1, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
});
