import type { ComponentProps } from 'react';

import { Screen } from '@/components/patterns/Screen';
import { badgeLabel } from '@/components/primitives/CountBadge';
import { IconButton } from '@/components/primitives/IconButton';
import { useAccount } from '@/features/account/use-account';
import { BookingConflicts } from '@/features/hiring/components/BookingConflicts';
import { useUnreadNoticeCount } from '@/features/notifications/use-notices';
import { text } from '@/localization';

import { useRoutes } from '../routes';

/** A home tab, with the way to the notices in its corner. */
export function TabScreen({ actions, ...screen }: Omit<ComponentProps<typeof Screen>, 'place'>) {
  const navigation = useRoutes();
  const { role } = useAccount();
  const count = useUnreadNoticeCount();
  const bell = (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? text.notices.bell(badgeLabel(count)) : text.notices.title}
      count={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
  return (
    <Screen
      {...screen}
      place="tab"
      banner={role === 'instructor' && <BookingConflicts />}
      actions={
        <>
          {actions}
          {bell}
        </>
      }
    />
  );
}
