import { Button } from '@/components/primitives/Button';
import { Inline } from '@/components/primitives/Layout';
import { otherSideOf } from '@/features/account/other-side.logic';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

import { removeRegular } from '../regular-source';
import type { Regular } from '../regular.collection';
import { useAddRegular } from '../use-regulars';

/** What either side can do about a regular, or someone who has asked to be one. */
export function RegularActions({ regular }: { regular: Regular }) {
  const { role } = useAccount();
  const other = otherSideOf(regular, role);
  const isWaiting = regular.status === 'asked';
  const words = text.regulars;

  const approve = useAddRegular(regular.instructorId, regular.instructorName);
  const remove = useAction(async () => {
    if (isWaiting || (await ask({ ...words.removeQuestion[role](other.name), destructive: true })))
      await removeRegular(other.id);
  });

  return (
    <Inline wrap>
      {isWaiting && role === 'studio' && (
        <Button label={words.approve} onPress={approve.run} busy={approve.busy} grow />
      )}
      <Button
        look="warning"
        label={words[isWaiting ? 'turnDown' : 'remove'][role]}
        onPress={remove.run}
        busy={remove.busy}
      />
    </Inline>
  );
}
