import { FormScroll } from '@/components/fields/FormScroll';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Fact } from '@/components/patterns/Fact';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Stack } from '@/components/primitives/Layout';
import { SPACE } from '@/constants/tokens';
import { countClasses, intersect, sameClasses, subtract } from '@/engine/class-sets';
import { firstClassOf, spanOf } from '@/engine/classes';
import { otherSideOf } from '@/features/account/other-side.logic';
import { Answers } from '@/features/cover/components/Answers';
import { describeAudience, describeFirstClass, regularName } from '@/features/cover/cover-labels.logic';
import { cancelCover, setCoverAudience } from '@/features/cover/cover-source';
import type { CoverAsk, CoverRequest } from '@/features/cover/cover.collection';
import { openClassesOf } from '@/features/cover/request-state.logic';
import { useAsks } from '@/features/cover/use-requests';
import { pendingCount } from '@/features/hiring/standing.logic';
import { useBookings } from '@/features/hiring/use-bookings';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';
import type { Job } from '@/features/jobs/job.collection';
import { useResume } from '@/features/profiles/use-resumes';
import { useRegulars } from '@/features/regulars/use-regulars';
import { useAction } from '@/hooks/use-action';
import { useFormats, useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { openClass, useRoutes } from '../routes';
import { RequestHeader } from '../shared/RequestHeader';

type Props = { request: CoverRequest; job: Job };

function GaveUp({ instructorId }: { instructorId: string }) {
  const name = useResume(instructorId).data?.displayName;
  return <Fact icon="bandage-outline">{name && text.cover.gaveUp(name)}</Fact>;
}

/** Who teaches which of the request's classes, and which nobody does. */
function Outcome({ request, job }: Props) {
  const navigation = useRoutes();
  const formats = useFormats();
  const bookings = useBookings(spanOf(request.classes).from).data ?? [];
  const open = openClassesOf(request, job, useNow());
  const lost = subtract(request.classes, [...job.taken, ...open]);
  const covered = bookings
    .filter(({ jobId }) => jobId === job.id)
    .map((booking) => ({
      ...otherSideOf(booking, 'studio'),
      classes: intersect(booking.classes, request.classes),
    }))
    .filter(({ classes }) => classes.length > 0);
  const firstLost = firstClassOf(lost, job.zone);
  if (sameClasses(open, request.classes) && countClasses(open) === 1) return null;

  return (
    <Card style={{ gap: SPACE.sm }}>
      {covered.map(({ id, name, classes }) => (
        <LinkRow
          key={id}
          leading={<Avatar name={name} size={40} />}
          title={text.cover.teaches(name, describeAmount(classes))}
          detail={text.messages.message}
          onPress={() => navigation.navigate('Thread', { otherId: id, name })}
        />
      ))}
      {open.length > 0 && (
        <ClassSummary
          title={text.cover.stillOpen(describeAmount(open))}
          classes={open}
          zone={job.zone}
          color="warning"
        />
      )}
      {firstLost && (
        <LinkRow
          title={text.cover.withoutInstructor(describeAmount(lost))}
          detail={describeFirstClass(lost, job.zone, formats)}
          onPress={() => openClass(navigation, job.id, firstLost)}
        />
      )}
    </Card>
  );
}

function Audience({ request }: { request: CoverRequest }) {
  const online = useOnline();
  const now = useNow();
  const formats = useFormats();
  const change = useAction((audience: 'everyone' | 'regulars') => setCoverAudience(request.id, audience));
  const disabled = !online || change.busy;

  return (
    <>
      <Fact icon="megaphone-outline">{describeAudience(request, formats, now)}</Fact>
      {!request.isOpenToAll && (
        <Stack gap="xs">
          <Button
            look="tinted"
            label={text.cover.askEveryone}
            onPress={() => change.run('everyone')}
            disabled={disabled}
          />
          {request.opensAt !== null && (
            <Button
              look="bare"
              label={text.cover.keepToRegulars}
              onPress={() => change.run('regulars')}
              disabled={disabled}
            />
          )}
        </Stack>
      )}
    </>
  );
}

export function RequestForStudio({ request, job }: Props) {
  const navigation = useRoutes();
  const online = useOnline();
  const now = useNow();
  const asks = useAsks(request.id).data ?? [];
  const regulars = useRegulars().data ?? [];
  const open = openClassesOf(request, job, now);
  const isLooking = open.length > 0;
  const jobId = job.id;
  const inState = (wanted: CoverAsk['state']) => asks.filter(({ state }) => state === wanted);

  const cancel = useAction(async () => {
    if (await ask({ ...text.cover.cancelQuestion(job.isCover), destructive: true }))
      await cancelCover(request.id);
  });

  return (
    <>
      <FormScroll>
        <RequestHeader request={request} job={job} open={open} />
        {inState('gaveUp').map(({ id, instructorId }) => (
          <GaveUp key={id} instructorId={instructorId} />
        ))}
        <Outcome request={request} job={job} />
        <Section title={text.cover.regularsHeading}>
          <Answers request={request} />
          {isLooking &&
            inState('offered').map(({ id, instructorId }) => (
              <Button
                key={id}
                label={text.cover.confirmYes(regularName(regulars, instructorId))}
                onPress={() => navigation.navigate('Applicant', { jobId, instructorId })}
              />
            ))}
          {isLooking && <Audience request={request} />}
        </Section>
        <Card>
          <LinkRow
            title={job.title}
            detail={text.cover.applicants(pendingCount(job))}
            onPress={() => navigation.navigate('Applicants', { jobId })}
          />
        </Card>
      </FormScroll>
      {isLooking && (
        <ActionBar offlineNote={text.common.needsConnection}>
          <Button
            look="danger"
            label={text.cover.cancel}
            onPress={cancel.run}
            busy={cancel.busy}
            disabled={!online}
            grow
          />
        </ActionBar>
      )}
    </>
  );
}
