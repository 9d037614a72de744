import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { bookingAt, type BookingTimes } from '@/engine/schedule';
import type { Availability } from '@/features/availability/availability.collection';
import { placeOf } from '@/features/places/place.logic';
import type { Point } from '@/utils/geo';

/** `availability` is null for someone who has stored none. */
export type Week = { availability: Availability | null; bookings: BookingTimes[] };

/** Above availability at all of its limits. It bounds what a record weighs. */
const MAX_PACKED_LENGTH = 150_000;

const pack = (week: Week) => deflateRawSync(JSON.stringify(week)).toString('base64');

/** As one text, which Firestore decodes far faster than nested maps. A week that is too large counts as unknown. */
export function packWeek(availability: Availability | null, bookings: (BookingTimes & Point)[]) {
  const packed = pack({
    availability: availability && {
      ...availability,
      commitments: availability.commitments.map((one) => ({
        ...one,
        label: '',
        place: one.place && { ...placeOf(one.place), city: '' },
      })),
    },
    bookings: bookings.map((booking) => bookingAt(booking, booking.classes)),
  });
  return packed.length <= MAX_PACKED_LENGTH ? packed : pack({ availability: null, bookings: [] });
}

/** Not checked again, since the server packed it from what it had checked. */
export const unpackWeek = (packed: string): Week =>
  JSON.parse(inflateRawSync(Buffer.from(packed, 'base64')).toString());
