import { EmptyState } from '@/components/patterns/EmptyState';
import { Fact } from '@/components/patterns/Fact';
import { ItemList } from '@/components/patterns/ItemList';
import { Screen } from '@/components/patterns/Screen';
import { AppText } from '@/components/primitives/AppText';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Inline, Stack } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { SPACE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { describeClasses } from '@/features/jobs/class-labels.logic';
import { noticeText } from '@/features/notifications/notice.logic';
import { useNotices, useReadingNotices } from '@/features/notifications/use-notices';
import { ReportButton } from '@/features/safety/components/ReportButton';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { useFormats, useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { openTarget, useRoutes } from '../routes';

export function NoticesScreen() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const formats = useFormats();
  const now = useNow();
  const notices = useNotices();
  const hidden = useHiddenUsers().data;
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
          <Stack gap={null}>
            <Card
              testID="notice"
              onPress={() => openTarget(navigation, notice, role)}
              style={{ gap: SPACE.xs }}
            >
              <Inline>
                <Caption title={notice.jobTitle} detail={noticeText(notice)} />
                {isNew(notice) && <Tag tone="accent" label={text.notices.unread} />}
              </Inline>
              {notice.classes?.length ? (
                <Fact icon="calendar-outline">{describeClasses(notice.classes, formats)}</Fact>
              ) : null}
              <AppText kind="caption" color="quiet">
                {formats.instant(notice.createdAt, now)}
              </AppText>
            </Card>
            {notice.senderId && hidden?.includes(notice.senderId) ? (
              <ReportButton otherId={notice.senderId} />
            ) : null}
          </Stack>
        )}
      />
    </Screen>
  );
}
