import { useState } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Card } from '@/components/primitives/Card';
import { Inline } from '@/components/primitives/Layout';
import { Tag } from '@/components/primitives/Tag';
import { Tappable } from '@/components/primitives/Tappable';
import { SPACE } from '@/constants/tokens';
import { intersect } from '@/engine/class-sets';
import { upcoming } from '@/engine/classes';
import { useAccount } from '@/features/account/use-account';
import { WHOLE } from '@/features/jobs/class-labels.logic';
import { AllDatesToggle } from '@/features/jobs/components/AllDatesToggle';
import { uncoveredClasses } from '@/features/jobs/job-state.logic';
import { useJob, usePostings } from '@/features/jobs/use-jobs';
import { ReportButton } from '@/features/safety/components/ReportButton';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { useFormats, useNow } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { noticeText, noticeTitle } from '../notice-text.logic';
import type { Notice } from '../notice.collection';
import { needsCover } from '../notice.logic';

/** Whether a class that a studio was told it had lost is still without an instructor. */
function useStillUncovered(notice: Notice) {
  const { jobId = null, classes = [], zone = 'UTC' } = notice;
  const now = useNow();
  const mayBe = needsCover(notice, useAccount().role) && upcoming(classes, zone, now).length > 0;
  const job = useJob(mayBe ? jobId : null).data;
  return usePostings(job).some((posting) => intersect(classes, uncoveredClasses(posting, now)).length > 0);
}

export function NoticeCard({ notice, isNew, onOpen }: { notice: Notice; isNew: boolean; onOpen(): void }) {
  const { role } = useAccount();
  const formats = useFormats();
  const palette = usePalette();
  const now = useNow();
  const urgent = useStillUncovered(notice);
  const { senderId } = notice;
  const hidden = useHiddenUsers().data;
  const [showsAll, setShowsAll] = useState(false);
  const brief = noticeText(notice, role, formats);
  const whole = noticeText(notice, role, formats, WHOLE);

  return (
    <Card
      testID="notice"
      style={[{ gap: SPACE.xs }, urgent && { borderColor: palette.warning, borderWidth: 2 }]}
    >
      <Tappable onPress={onOpen} style={{ gap: SPACE.xs }}>
        <Inline wrap>
          {urgent && <Tag tone="warning" icon="warning" label={text.calendar.kinds.uncovered} />}
          {isNew && <Tag tone="accent" label={text.notices.unread} />}
          <AppText kind="caption" color="quiet">
            {formats.instant(notice.createdAt, now)}
          </AppText>
        </Inline>
        <AppText kind="strong">{noticeTitle(notice)}</AppText>
        <AppText>{showsAll ? whole : brief}</AppText>
      </Tappable>
      {brief !== whole && <AllDatesToggle value={showsAll} onChange={setShowsAll} />}
      {senderId && hidden?.includes(senderId) ? <ReportButton otherId={senderId} /> : null}
    </Card>
  );
}
