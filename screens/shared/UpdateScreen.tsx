import { Linking, ScrollView } from 'react-native';

import { Backdrop } from '@/components/patterns/Backdrop';
import { EmptyState } from '@/components/patterns/EmptyState';
import { Button } from '@/components/primitives/Button';
import { signOutAndWipe } from '@/features/account/account-source';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

/** Stands in for the whole signed-in app, so that nothing on the phone is sent, changed or lost meanwhile. */
export function UpdateScreen({ userId, url }: { userId: string; url: string }) {
  const openStore = useAction(() => Linking.openURL(url));
  const signOut = useAction(async () => {
    if (await ask({ ...text.common.update.signOutQuestion, destructive: true })) await signOutAndWipe(userId);
  });

  return (
    <Backdrop testID="focused-screen">
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState icon="arrow-up-circle-outline" {...text.common.update}>
          <Button label={text.common.update.action} onPress={openStore.run} />
          <Button look="bare" label={text.account.signOut} onPress={signOut.run} busy={signOut.busy} />
        </EmptyState>
      </ScrollView>
    </Backdrop>
  );
}
