import type { ComponentProps } from 'react';

import { Screen } from '@/components/patterns/Screen';
import { IconButton } from '@/components/primitives/IconButton';
import { useUnreadNoticeCount } from '@/features/notifications/use-notices';
import { text } from '@/localization';

import { useRoutes } from '../routes';

/** A home tab, with the way to the notices in its corner. */
export function TabScreen({ actions, ...screen }: Omit<ComponentProps<typeof Screen>, 'place'>) {
  const navigation = useRoutes();
  const count = useUnreadNoticeCount();
  const bell = (
    <IconButton
      icon="notifications-outline"
      label={text.notices.bell(count)}
      count={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
  return (
    <Screen
      {...screen}
      place="tab"
      actions={
        <>
          {actions}
          {bell}
        </>
      }
    />
  );
}
