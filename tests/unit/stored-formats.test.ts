import { expect, it } from 'vitest';

import { userSchema } from '@/features/account/account.logic';
import { availabilitySchema } from '@/features/availability/availability.logic';
import {
  acceptedConflictsSchema,
  applicationSchema,
  invitationSchema,
} from '@/features/hiring/application.logic';
import { bookingSchema } from '@/features/hiring/booking.logic';
import { jobSchema } from '@/features/jobs/job.logic';
import { messageSchema, threadSchema } from '@/features/messaging/message.logic';
import { unreadSchema } from '@/features/messaging/unread.logic';
import { noticeSchema } from '@/features/notifications/notice.logic';
import { preferencesSchema } from '@/features/notifications/preferences.logic';
import { resumeSchema } from '@/features/profiles/resume.logic';
import { studioSchema } from '@/features/profiles/studio.logic';
import { purchaseSchema } from '@/features/purchases/purchase.logic';
import { blockSchema, hiddenSchema } from '@/features/safety/safety.logic';

import released from '../cases/format-1.json';

// format-1.json is what the first release stored. It is never edited: a later format gets a file of its own.

/** The id is part of the path. The rest is stored for queries, rules and support, and not read back. */
const BOOKKEEPING =
  /At$|^(id|authId|email|userId|clientId|memberIds|productId|status|cells|reach|firstDate|lastDate|jobOpen)$/;

const SCHEMAS = {
  users: userSchema,
  unread: unreadSchema,
  hidden: hiddenSchema,
  settings: preferencesSchema,
  resumes: resumeSchema.transform(({ place, ...resume }) => ({ ...resume, ...place })),
  studios: studioSchema,
  jobs: jobSchema,
  applications: applicationSchema,
  bookings: bookingSchema,
  invitations: invitationSchema,
  availability: availabilitySchema,
  waivers: acceptedConflictsSchema,
  threads: threadSchema,
  messages: messageSchema,
  notices: noticeSchema,
  blocks: blockSchema,
  purchases: purchaseSchema,
};

it.each(Object.entries(released.firestore))('opens %s with its values unchanged', (path, row) => {
  const [collection, id] = path.split('/').slice(-2);
  const content = Object.entries(row).filter(([field]) => !BOOKKEEPING.test(field));
  expect((SCHEMAS[collection] ?? SCHEMAS[id]).parse(row)).toMatchObject(Object.fromEntries(content));
});
