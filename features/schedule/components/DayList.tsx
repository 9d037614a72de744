import { useState } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { SPACE } from '@/constants/tokens';
import { describePay } from '@/features/pay/rate.logic';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { rowsOfDay, type CalendarDay, type EntryLink } from '../calendar.logic';
import { MARK_LOOKS } from './Marks';

const ROWS_AT_ONCE = 30;

export function DayList({ day, onOpenEntry }: { day: CalendarDay; onOpenEntry(entry: EntryLink): void }) {
  const formats = useFormats();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const rows = rowsOfDay(day);
  if (rows.length === 0) return <AppText color="quiet">{text.calendar.noClasses}</AppText>;
  return (
    <Stack gap="sm">
      {rows
        .slice(0, shown)
        .map(({ id, kind, jobId, title, detail, times, time, zone, terms, isUnderpaid }) => (
          <Card
            key={id}
            testID="day-entry"
            onPress={jobId ? () => onOpenEntry({ kind, time, jobId }) : undefined}
            style={{ gap: SPACE.xs, paddingVertical: SPACE.md }}
          >
            <Inline wrap style={{ justifyContent: 'space-between' }}>
              <AppText kind="tag" color="quiet">
                {[
                  times.map(({ at, minutes }) => formats.span(at, minutes)).join(', '),
                  formats.zoneNote(zone, time.start),
                ]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
              <Tag {...MARK_LOOKS[kind]} label={text.calendar.kinds[kind]} />
            </Inline>
            <Inline>
              <Caption
                title={title}
                detail={[detail, terms?.siteName, terms && describePay(terms, formats)]
                  .filter(Boolean)
                  .join(' · ')}
              />
            </Inline>
            {isUnderpaid && (
              <AppText kind="tag" color="warning">
                {text.pay.underpaid.all}
              </AppText>
            )}
          </Card>
        ))}
      {rows.length > shown && (
        <Button
          look="tinted"
          label={text.common.more.available}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </Stack>
  );
}
