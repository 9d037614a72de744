import { callServer } from '@/services/server-calls';

import { addRegularCall, askToBeRegularCall, removeRegularCall } from './regular.logic';

export const addRegular = (instructorId: string) => callServer(addRegularCall, { instructorId });

export const askToBeRegular = (studioId: string) => callServer(askToBeRegularCall, { studioId });

export const removeRegular = (otherId: string) => callServer(removeRegularCall, { otherId });
