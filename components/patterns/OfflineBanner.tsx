import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { checkConnection } from '@/services/connectivity';

import { Button } from '../primitives/Button';
import { Banner } from './Banner';

export function OfflineBanner() {
  const retry = useAction(checkConnection);
  if (useOnline()) return null;
  return (
    <Banner tone="danger" icon="cloud-offline-outline" message={text.common.offline}>
      <Button look="bare" label={text.common.reconnect} onPress={retry.run} busy={retry.busy} />
    </Banner>
  );
}
