import { useMemo, useState } from 'react';

import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { EmptyState } from '@/components/patterns/EmptyState';
import { Fact } from '@/components/patterns/Fact';
import { ItemList } from '@/components/patterns/ItemList';
import { UnreadableNotice } from '@/components/patterns/UnreadableNotice';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { IconButton } from '@/components/primitives/IconButton';
import { Inline, Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { AllDatesToggle } from '@/features/jobs/components/AllDatesToggle';
import { mapLoaded } from '@/hooks/loadable.logic';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';
import { shareText } from '@/services/share';
import type { DateRange } from '@/utils/dates';

import { MAX_CURRENT_BOOKINGS } from '../booking.logic';
import { describeTotal, linesOf, statementOf, statementText, type StatementPart } from '../statement.logic';
import { useBookings, useUnreadableBookings } from '../use-bookings';

type Props = { month: DateRange; ownName: string };

function Total({ classes, large }: { classes: StatementPart['classes']; large?: boolean }) {
  const { work, money, unpriced } = describeTotal(classes, useFormats());
  return (
    <Stack gap={null}>
      {money ? (
        <AppText kind={large ? 'display' : 'title'} color="accent" maxFontSizeMultiplier={1.4}>
          {money}
        </AppText>
      ) : null}
      <AppText color="quiet">{[work, unpriced].filter(Boolean).join(' · ')}</AppText>
    </Stack>
  );
}

function PartCard({ part, onShare }: { part: StatementPart; onShare(): void }) {
  const lines = linesOf(part.classes, useFormats());
  const [showsDates, setShowsDates] = useState(false);

  return (
    <Card testID="statement-part" style={{ gap: SPACE.sm }}>
      <Inline>
        <AppText kind="heading" role="heading" grow>
          {part.name}
        </AppText>
        <IconButton icon="share-outline" label={text.statement.shareOne(part.name)} onPress={onShare} />
      </Inline>
      <Total classes={part.classes} />
      {lines.map(({ title, detail }) => (
        <Inline key={title}>
          <Caption title={title} detail={showsDates ? detail : null} />
        </Inline>
      ))}
      <Fact icon="hourglass-outline">{part.toCome > 0 && text.statement.toCome(part.toCome)}</Fact>
      <AllDatesToggle value={showsDates} onChange={setShowsDates} />
    </Card>
  );
}

/** A month's classes, hours and agreed pay. For either side. */
export function Statement({ month, ownName }: Props) {
  const { role } = useAccount();
  const formats = useFormats();
  const now = useNow();
  const bookings = useBookings(month.from);
  const unreadable = useUnreadableBookings(month.from);
  const statement = useMemo(
    () => mapLoaded(bookings, (all) => statementOf(all, month, role, now)),
    [bookings, month, role, now],
  );
  const parts = statement.data ?? [];
  const isCutShort = (bookings.data?.length ?? 0) + unreadable >= MAX_CURRENT_BOOKINGS;

  const share = useAction((shared: StatementPart[]) =>
    shareText(statementText(text.statement.heading(formats.month(month.from), ownName), shared, formats)),
  );

  const header = (
    <Stack gap="sm">
      <UnreadableNotice count={unreadable} of="bookings" />
      {isCutShort && <Callout tone="warning" icon="warning" message={text.statement.cutShort} />}
      {parts.length > 1 && <Total classes={parts.flatMap(({ classes }) => classes)} large />}
      {parts.length > 0 && (
        <AppText kind="caption" color="quiet">
          {text.statement.notAnInvoice}
        </AppText>
      )}
    </Stack>
  );

  return (
    <>
      <ItemList
        list={{ ...statement, more: 'none', loadMore() {} }}
        header={header}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={text.statement.empty}
            body={text.statement.emptyBody[role]}
          />
        }
        renderItem={(part) => <PartCard part={part} onShare={() => share.run([part])} />}
      />
      {parts.length > 0 && (
        <ActionBar>
          <Button
            icon="share-outline"
            label={text.statement.shareAll}
            onPress={() => share.run(parts)}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}
