import { useOnline } from '@/hooks/use-online';

import { AppText } from '../primitives/AppText';

/** Says why something is disabled, while there is no connection. */
export function OfflineNote({ note }: { note?: string }) {
  if (useOnline() || !note) return null;
  return (
    <AppText kind="tag" color="danger" centred>
      {note}
    </AppText>
  );
}
