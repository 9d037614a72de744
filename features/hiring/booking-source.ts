import type { ClassSet } from '@/engine/classes';
import { callServer } from '@/services/server-calls';

import { type Booking, releaseCall } from './booking.logic';

export const releaseClasses = ({ jobId, instructorId }: Booking, classes: ClassSet) =>
  callServer(releaseCall, { jobId, instructorId, classes });
