import { useState } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { Inline, Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import type { TravelMode } from '@/engine/journeys';
import { text } from '@/localization';

import { agendaOf, bestOpenings, type AgendaItem, type AgendaRow } from '../agenda.logic';
import type { Entry, EntryLink } from '../calendar.logic';
import { EntryCard } from './EntryCard';

const ROWS_AT_ONCE = 30;

/** What the agenda shows of a day, and of each gap's openings, before it is asked for more. */
const BRIEF = { items: 12, openings: 1 };

type Props = { entries: Entry[]; travel?: TravelMode; brief?: boolean; onOpenEntry(entry: EntryLink): void };

function Openings({
  rows,
  brief,
  onOpenEntry,
}: Pick<Props, 'brief' | 'onOpenEntry'> & { rows: AgendaRow[] }) {
  const [count, setCount] = useState(brief ? BRIEF.openings : ROWS_AT_ONCE);
  return (
    <>
      {bestOpenings(rows, count).map((row) => (
        <EntryCard key={row.id} row={row} onOpenEntry={onOpenEntry} />
      ))}
      {rows.length > count && (
        <Button
          look="bare"
          icon="chevron-down"
          label={text.calendar.moreOpenings(rows.length - count)}
          onPress={() => setCount(count + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}

function Journey({ minutes, available, to }: Extract<AgendaItem, { type: 'journey' }>) {
  const color = minutes > available ? 'warning' : 'quiet';
  return (
    <Inline style={{ paddingLeft: SPACE.md }}>
      <Icon name="navigate-outline" size={16} color={color} />
      <AppText kind="caption" color={color} grow>
        {text.calendar.journey(minutes, to, text.common.duration(available))}
      </AppText>
    </Inline>
  );
}

export function DayList({ entries, travel, brief, onOpenEntry }: Props) {
  const [shown, setShown] = useState(brief ? BRIEF.items : ROWS_AT_ONCE);
  const items = agendaOf(entries, travel);
  if (items.length === 0) return <AppText color="quiet">{text.calendar.noClasses}</AppText>;

  function draw(item: AgendaItem) {
    if (item.type === 'journey') return <Journey key={item.id} {...item} />;
    if (item.type === 'row') return <EntryCard key={item.id} row={item.row} onOpenEntry={onOpenEntry} />;
    return <Openings key={item.id} rows={item.rows} brief={brief} onOpenEntry={onOpenEntry} />;
  }

  return (
    <Stack gap="sm">
      {items.slice(0, shown).map(draw)}
      {items.length > shown && (
        <Button
          look="tinted"
          label={text.common.more.available}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Stack>
  );
}
