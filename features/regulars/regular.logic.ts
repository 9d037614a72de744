import { z } from 'zod';

import type { Role } from '@/features/account/account.logic';
import { defineCall } from '@/services/call.logic';
import { whereEqual } from '@/services/query.logic';
import { idSchema } from '@/utils/ids';

import { regularsCollection } from './regular.collection';

export const MAX_REGULARS = 200;

export type RegularIds = { studioId: string; instructorId: string };

/** A studio's regulars, or the studios that list an instructor. */
export const regularsQuery = (role: Role, userId: string, status: 'asked' | 'regular' = 'regular') =>
  regularsCollection.query({ where: whereEqual({ [`${role}Id`]: userId, status }), limit: MAX_REGULARS });

/** Also approves her, if she has asked. */
export const addRegularCall = defineCall('addRegular', z.object({ instructorId: idSchema }))<void>();

export const askToBeRegularCall = defineCall('askToBeRegular', z.object({ studioId: idSchema }))<void>();

/** For either side, whether she is a regular or has only asked. */
export const removeRegularCall = defineCall('removeRegular', z.object({ otherId: idSchema }))<void>();

export const regularIdsOf = (role: Role, userId: string, otherId: string): RegularIds =>
  role === 'studio'
    ? { studioId: userId, instructorId: otherId }
    : { studioId: otherId, instructorId: userId };
