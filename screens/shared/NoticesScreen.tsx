import { EmptyState } from '@/components/patterns/EmptyState';
import { ItemList } from '@/components/patterns/ItemList';
import { Screen } from '@/components/patterns/Screen';
import { useAccount } from '@/features/account/use-account';
import { NoticeCard } from '@/features/notifications/components/NoticeCard';
import { destinationOfTarget, targetOfNotice } from '@/features/notifications/notice.logic';
import { useNotices, useReadingNotices } from '@/features/notifications/use-notices';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { openDestination, useRoutes } from '../routes';

export function NoticesScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();

  const now = useNow();
  const notices = useNotices();

  const isNew = useReadingNotices(notices.data?.[0]?.createdAt);
  return (
    <Screen title={text.notices.title}>
      <ItemList
        list={notices}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={text.notices.none}
            body={text.notices.noneBody[role]}
          />
        }
        renderItem={(notice) => (
          <NoticeCard
            notice={notice}
            isNew={isNew(notice)}
            onOpen={() =>
              openDestination(navigation, destinationOfTarget(targetOfNotice(notice, now), role), role)
            }
          />
        )}
      />
    </Screen>
  );
}
