import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { payFor } from '@/engine/pay';
import { useFormats } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import type { Formats } from '@/utils/date-formats';

import type { EntryKind } from '../calendar.logic';
import { usePartyColour } from '../use-party-colour';
import { linesOfName, shortName, type Stretch } from '../week-grid.logic';
import { MARK_LOOKS } from './Marks';

const LINE_HEIGHT = 12;

type Props = { stretch: Stretch; height: number; isNarrow: boolean };

/** Whose it is, and under that its state in a word. A booking needs none: it is the one shape that is filled. */
function wordsOf({ kind, entries }: Stretch, formats: Formats) {
  const [first] = entries;
  const count = new Set(entries.map(({ jobId, party, title }) => `${jobId} ${party?.id} ${title}`)).size;
  const state = text.calendar.states[kind];
  const ownName = first?.party ? shortName(first.party.name) : (first?.title ?? '');
  const name = count > 1 ? text.calendar.several(count, kind === 'event') : ownName;

  const pays = entries.flatMap(({ terms, time }) =>
    kind === 'opening' && terms?.rate ? [{ ...terms.rate, amount: payFor(terms.rate, time.minutes) }] : [],
  );
  const [most] = pays.sort((a, b) => b.amount - a.amount);
  if (!most || pays.some(({ currency }) => currency !== most.currency)) return { name, state, pay: null };
  const isAlike = pays.length === entries.length && pays.every(({ amount }) => amount === most.amount);
  return { name, state, pay: isAlike ? formats.money(most) : text.calendar.upTo(formats.money(most)) };
}

export function StretchShape({ stretch, height, isNarrow }: Props) {
  const palette = usePalette();
  const colourOf = usePartyColour();
  const { kind, entries } = stretch;
  const { name, state, pay } = wordsOf(stretch, useFormats());

  const parties = new Set(entries.map(({ party }) => party?.id));
  const colour = colourOf(parties.size === 1 ? entries[0]?.party : undefined);
  const looks: Partial<Record<EntryKind, ViewStyle>> = {
    booked: { backgroundColor: parties.size === 1 ? colour : palette.accent, borderWidth: 0 },
    outside: { backgroundColor: palette.line, borderWidth: 0 },
    event: { backgroundColor: palette.well, borderColor: palette.outline },
    opening: { borderColor: palette.outline, borderStyle: 'dashed' },
    uncovered: { backgroundColor: palette.warningTint, borderColor: palette.warning, borderStyle: 'dashed' },
  };
  const look = looks[kind] ?? { borderColor: colour, borderTopWidth: 4 };
  const ink = kind === 'booked' ? 'onAccent' : 'ink';

  const lines = Math.max(1, Math.floor((height - 2) / LINE_HEIGHT));
  const stateLines = [state, lines > 2 ? pay : null].filter((words) => typeof words === 'string');
  const nameLines = linesOfName(name, Math.min(3, lines - stateLines.length));
  const line = (words: string, index: number) => (
    <AppText
      key={index}
      kind="tiny"
      color={ink}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.line, index >= nameLines.length && { fontWeight: '400' }]}
    >
      {words}
    </AppText>
  );

  return (
    <View style={[styles.shape, { height, backgroundColor: palette.card }, look]}>
      {isNarrow ? (
        <Icon name={MARK_LOOKS[kind].icon} size={13} color={ink} />
      ) : (
        [...nameLines, ...stateLines].map(line)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
  },
  line: { lineHeight: LINE_HEIGHT, letterSpacing: -0.4, flexShrink: 0 },
});
