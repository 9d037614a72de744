import { FIRST_SITE_ID } from '@/features/profiles/site.logic';
import { advanceRequest } from '@/functions/src/cover/advance';
import { declineCover } from '@/functions/src/cover/answer';
import { requestCover } from '@/functions/src/cover/request-cover';
import { followRegular } from '@/functions/src/regulars/follow-regular';
import { addRegular, askToBeRegular } from '@/functions/src/regulars/membership';
import { addDays, datesIn, weekdayOf, weeksFrom } from '@/utils/dates';

import { signedInAs } from './accounts';
import { SAMPLE_SIGN_INS } from './people';

const { instructor: maya, studio: northlight } = SAMPLE_SIGN_INS;

const REGULARS = [
  maya.id,
  'hannah-lindqvist',
  'priya-raman',
  'tom-ellery',
  'chloe-marchand',
  'marta-kowalska',
];

/** Northlight's regulars, one who asks to join them, and a request that one of them has declined. */
export async function playCoverStory(today: string) {
  const studio = signedInAs(northlight.id);
  for (const instructorId of REGULARS) await addRegular.run({ instructorId }, studio);
  await addRegular.run({ instructorId: maya.id }, signedInAs('the-spring-room'));
  await askToBeRegular.run({ studioId: northlight.id }, signedInAs('freya-dunmore'));
  await followRegular({ studioId: northlight.id, instructorId: 'freya-dunmore' });

  // Maya is free early on these days.
  const date = datesIn(weeksFrom(addDays(today, 1), 1)).find((day) => [2, 4, 5, 6].includes(weekdayOf(day)));
  const rate = { amount: 4500, currency: 'GBP', per: 'class' };
  const target = {
    siteId: FIRST_SITE_ID,
    date,
    times: ['08:00'],
    minutes: 50,
    apparatus: ['reformer'],
    rate,
  };
  const requestId = 'sample-request';
  await requestCover.run({ requestId, target, note: 'Jo is sick. Eight booked, mixed level.' }, studio);
  await advanceRequest(requestId);
  await declineCover.run({ requestId }, signedInAs('tom-ellery'));
  await advanceRequest(requestId);
}
