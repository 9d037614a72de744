import { FormScroll } from '@/components/fields/FormScroll';
import { Callout } from '@/components/patterns/Callout';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Loaded } from '@/components/patterns/Loaded';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import { firstClassOf, spanOf, type ClassSet } from '@/engine/classes';
import { AnswerRequest } from '@/features/cover/components/AnswerRequest';
import type { CoverAsk, CoverRequest } from '@/features/cover/cover.collection';
import { openClassesOf, requestStateOf } from '@/features/cover/request-state.logic';
import { useMyAsk } from '@/features/cover/use-requests';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import type { Job } from '@/features/jobs/job.collection';
import { AddressLink } from '@/features/places/components/AddressLink';
import { StudioLogo } from '@/features/profiles/components/StudioLogo';
import { useWeek, type Week } from '@/features/schedule/use-week';
import { allLoaded } from '@/hooks/loadable.logic';
import { useNow } from '@/hooks/use-clock';
import { text } from '@/localization';

import { openClass, useRoutes } from '../routes';
import { RequestHeader } from '../shared/RequestHeader';

type Props = { request: CoverRequest; job: Job };

function Booked({ job, classes }: { job: Job; classes: ClassSet }) {
  const navigation = useRoutes();
  const first = firstClassOf(classes, job.zone);
  return (
    first && (
      <Callout
        tone="accent"
        icon="checkmark-circle"
        message={text.cover.youAreBooked(describeAmount(classes))}
      >
        <ClassSummary classes={classes} zone={job.zone} />
        <Button label={text.cover.openClass} onPress={() => openClass(navigation, job.id, first)} />
      </Callout>
    )
  );
}

export function RequestForInstructor({ request, job }: Props) {
  const navigation = useRoutes();
  const now = useNow();
  const state = requestStateOf(request, job, now);
  const sources = allLoaded(useMyAsk(request.id), useWeek(spanOf(request.classes).from));

  function page(ask: CoverAsk | null, week: Week | null) {
    const open = intersect(openClassesOf(request, job, now), ask?.classes ?? []);
    const booked = intersect(
      week?.bookings.find(({ jobId }) => jobId === job.id)?.classes ?? [],
      request.classes,
    );
    const ownAnswer = ask && text.cover.yours[ask.state];
    const news =
      state === 'open' ? (open.length > 0 ? ownAnswer : text.cover.nothingForYou) : text.cover.ended[state];

    const top = (
      <>
        <LinkRow
          leading={<StudioLogo studioId={job.studioId} name={job.studioName} size={40} />}
          title={job.studioName}
          detail={job.title}
          onPress={() => navigation.navigate('StudioDetail', { studioId: job.studioId })}
        />
        <RequestHeader request={request} job={job} open={open} />
        <AddressLink {...job} />
        {booked.length > 0 ? <Booked job={job} classes={booked} /> : news && <Callout message={news} />}
      </>
    );

    if (!ask || !week || open.length === 0) return <FormScroll>{top}</FormScroll>;
    return (
      <AnswerRequest request={request} job={job} ask={ask} open={open} schedule={week.schedule}>
        {top}
      </AnswerRequest>
    );
  }

  return <Loaded from={sources}>{(loaded) => page(...loaded)}</Loaded>;
}
