import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { Button } from '../primitives/Button';
import { Callout } from './Callout';

export function DraftNotice({ form }: { form: { restored: boolean; discard(): void } }) {
  if (!form.restored) return null;
  async function discard() {
    if (await ask({ ...text.common.discardQuestion, destructive: true })) form.discard();
  }
  return (
    <Callout tone="accent" message={text.common.draftRestored}>
      <Button look="bare" label={text.common.discardDraft} onPress={discard} />
    </Callout>
  );
}
