import { useState } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { Loaded } from '@/components/patterns/Loaded';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import { NeedCoverSheet } from '@/features/cover/components/NeedCoverSheet';
import { latestCoverJobsQuery } from '@/features/jobs/job-queries.logic';
import { askForPush } from '@/features/notifications/use-push';
import { useMyStudio } from '@/features/profiles/use-studios';
import { allLoaded } from '@/hooks/loadable.logic';
import { useLiveItems } from '@/hooks/use-live';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { openClass, useRoutes } from '../routes';

export function NeedCoverButton() {
  const navigation = useRoutes();
  const studio = useMyStudio();
  // Read ahead, so that the sheet opens at once on the last request's terms.
  const latestCover = useLiveItems(latestCoverJobsQuery(useAccount().userId));
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function sent(requestId: string) {
    close();
    navigation.navigate('CoverRequest', { requestId });
    showToast({ message: text.cover.sent });
    askForPush();
  }

  function sheet() {
    if (studio.data && latestCover.status !== 'loading')
      return (
        <NeedCoverSheet
          studio={studio.data}
          latestCover={latestCover.data ?? []}
          onSent={sent}
          onOpenClass={(jobId, time) => {
            close();
            openClass(navigation, jobId, time);
          }}
          onClose={close}
        />
      );

    const setUp = () => {
      close();
      navigation.navigate('StudioEditor');
    };
    return (
      <Sheet title={text.cover.need} onClose={close}>
        <Loaded from={allLoaded(studio, latestCover)} nested>
          {() => (
            <EmptyState icon="business-outline" {...text.studios.profileFirst}>
              <Button label={text.studios.profileFirst.action} onPress={setUp} />
            </EmptyState>
          )}
        </Loaded>
      </Sheet>
    );
  }

  return (
    <>
      <Button icon="flash" label={text.cover.need} onPress={() => setOpen(true)} grow />
      {open && sheet()}
    </>
  );
}
