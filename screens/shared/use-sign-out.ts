import { signOutAndWipe } from '@/features/account/account-source';
import { useAccount } from '@/features/account/use-account';
import { useUnsentAvailability } from '@/features/availability/availability-store';
import { useOutbox } from '@/features/messaging/messaging-store';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { useDrafts } from '@/services/drafts-store';
import { ask } from '@/services/overlay-store';

/** Signing out wipes the account from the phone, so it first names whatever only the phone holds. */
export function useSignOut() {
  const { userId } = useAccount();
  return useAction(async () => {
    const words = text.account.unsent;
    const messages = useOutbox.getState().messages.length;
    const drafts = Object.values(useDrafts.getState()).filter(Boolean).length;
    const losses = [
      messages > 0 && words.messages(messages),
      drafts > 0 && words.drafts(drafts),
      useUnsentAvailability.getState().edit && words.availability,
    ].filter((loss) => typeof loss === 'string');
    if (losses.length === 0 || (await ask({ ...words.question(losses), destructive: true })))
      await signOutAndWipe(userId);
  });
}
