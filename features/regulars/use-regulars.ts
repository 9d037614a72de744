import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { useLiveDocument, useLiveItems } from '@/hooks/use-live';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { addRegular } from './regular-source';
import { regularsCollection } from './regular.collection';
import { regularIdsOf, regularsQuery } from './regular.logic';

/** A studio's regulars, or the studios that list an instructor. */
export function useRegulars(status: 'asked' | 'regular' = 'regular') {
  const { role, userId } = useAccount();
  return useLiveItems(regularsQuery(role, userId, status));
}

export function useRegularWith(otherId: string) {
  const { role, userId } = useAccount();
  return useLiveDocument(regularsCollection.doc(regularIdsOf(role, userId, otherId)));
}

export function useAddRegular(instructorId: string, name: string) {
  return useAction(async () => {
    await addRegular(instructorId);
    showToast({ message: text.regulars.added(name) });
  });
}
