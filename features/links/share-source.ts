import { settings } from '@/services/settings';
import { shareText } from '@/services/share';

import { pathOf, type Destination } from './routes.logic';

/** A line of text and a link. With no destination, the link leads to the app itself. */
export const shareLink = (line: string, destination?: Destination) =>
  shareText(`${line}\n${settings.linksUrl}/${destination ? pathOf(destination) : ''}`);
