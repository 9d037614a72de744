import { text } from '@/localization';

import { Callout } from './Callout';

export function UnreadableNotice({ count = 0 }: { count?: number }) {
  return count > 0 && <Callout tone="warning" icon="warning" message={text.common.unreadable(count)} />;
}
