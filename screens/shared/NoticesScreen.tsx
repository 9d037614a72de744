import { EmptyState } from '@/components/patterns/EmptyState';
import { Fact } from '@/components/patterns/Fact';
import { ItemList } from '@/components/patterns/ItemList';
import { Screen } from '@/components/patterns/Screen';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Words } from '@/components/primitives/Words';
import { SPACE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { useFormats, useNow } from '@/features/dates/clock-store';
import { noticeText } from '@/features/notifications/notice.logic';
import { useNotices, useReadingNotices } from '@/features/notifications/use-notices';
import { describeClasses } from '@/features/timetable/wording.logic';
import { text } from '@/localization';

import { openTarget, useRoutes } from '../routes';

export function NoticesScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const formats = useFormats();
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
          <Card
            testID="notice"
            onPress={() => openTarget(navigation, notice, role)}
            style={{ gap: SPACE.hair }}
          >
            <Inline>
              <Caption title={notice.jobTitle} detail={noticeText(notice)} />
              {isNew(notice) && <Tag tone="accent" label={text.notices.unread} />}
            </Inline>
            {notice.classes?.length ? (
              <Fact icon="calendar-outline">{describeClasses(notice.classes, formats)}</Fact>
            ) : null}
            <Words kind="caption" color="quiet">
              {formats.instant(notice.createdAt, now)}
            </Words>
          </Card>
        )}
      />
    </Screen>
  );
}
