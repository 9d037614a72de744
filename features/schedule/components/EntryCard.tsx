import { AppText } from '@/components/primitives/AppText';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { CORNER, SPACE } from '@/constants/tokens';
import { describePay } from '@/features/pay/rate.logic';
import { distanceLabel } from '@/features/places/place.logic';
import { useFormats } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import type { AgendaRow } from '../agenda.logic';
import type { EntryLink } from '../calendar.logic';
import { usePartyColour } from '../use-party-colour';
import { MARK_LOOKS } from './Marks';

type Props = { row: AgendaRow; onOpenEntry(entry: EntryLink): void };

/** When, with whom, where and for how much. */
export function EntryCard({ row, onOpenEntry }: Props) {
  const formats = useFormats();
  const palette = usePalette();
  const colourOf = usePartyColour();
  const { kind, jobId, title, party, times, time, zone, terms, km } = row;

  const spans = row.isAllDay
    ? text.phoneCalendar.allDay
    : times.map(({ at, minutes }) => formats.span(at, minutes)).join(', ');
  const joined = (...parts: (string | null | undefined | false)[]) => parts.filter(Boolean).join(' · ');
  const pay = terms && (describePay(terms, formats) || text.pay.notStated);
  const warning = joined(row.obstacle, row.isUnderpaid && text.pay.underpaid.all);

  const isHers = kind === 'booked' || kind === 'outside' || kind === 'event';
  const edge = isHers
    ? { borderLeftWidth: 5, borderLeftColor: colourOf(party) }
    : kind === 'opening' && {
        borderStyle: 'dashed' as const,
        borderColor: palette.outline,
        boxShadow: 'none',
      };

  return (
    <Card
      testID="day-entry"
      onPress={jobId ? () => onOpenEntry({ kind, time, jobId }) : undefined}
      style={[
        { gap: 2, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, borderRadius: CORNER.field },
        edge,
      ]}
    >
      <Inline wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
        <AppText kind="tag" color="quiet">
          {joined(spans, formats.zoneNote(zone, time.start), km !== undefined && distanceLabel(km, formats))}
        </AppText>
        <Tag {...MARK_LOOKS[kind]} label={text.calendar.kinds[kind]} />
      </Inline>
      <Inline>
        <Caption title={joined(party?.name ?? title, terms?.siteName)} detail={joined(party && title, pay)} />
      </Inline>
      {warning ? (
        <AppText kind="tag" color="warning">
          {warning}
        </AppText>
      ) : null}
    </Card>
  );
}
