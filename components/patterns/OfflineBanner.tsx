import { SPACE } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { checkConnection } from '@/services/connectivity';

import { Button } from '../primitives/Button';
import { Inline, Stack } from '../primitives/Layout';
import { Callout } from './Callout';

export function OfflineBanner() {
  const retry = useAction(checkConnection);
  if (useOnline()) return null;
  return (
    <Inline gap={null} style={{ paddingLeft: SPACE.lg, paddingBottom: SPACE.sm }}>
      <Stack role="alert" grow>
        <Callout tone="danger" icon="cloud-offline-outline" message={text.common.offline} />
      </Stack>
      <Button look="bare" label={text.common.reconnect} onPress={retry.run} busy={retry.busy} />
    </Inline>
  );
}
