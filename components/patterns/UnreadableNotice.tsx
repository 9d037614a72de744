import { text } from '@/localization';

import { Callout } from './Callout';

type Props = { count?: number; of?: keyof typeof text.common.unreadable };

export function UnreadableNotice({ count = 0, of = 'entries' }: Props) {
  return count > 0 && <Callout tone="warning" icon="warning" message={text.common.unreadable[of](count)} />;
}
