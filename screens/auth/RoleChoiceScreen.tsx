import { FormScroll } from '@/components/fields/FormScroll';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Screen } from '@/components/patterns/Screen';
import { Skeleton } from '@/components/patterns/Skeleton';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { chooseRole, signOutAndWipe } from '@/features/account/account-source';
import { type Role, ROLES } from '@/features/account/account.logic';
import { DeleteAccount } from '@/features/account/components/DeleteAccount';
import { useSession } from '@/features/account/session-store';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { ask } from '@/services/overlay-store';

export function RoleChoiceScreen() {
  const { userId } = useSession();
  const choose = useAction(chooseRole);
  const confirm = async (role: Role) => (await ask(text.account.roles[role].question)) && choose.run(role);
  const leave = useAction(() => userId && signOutAndWipe(userId));
  return (
    <Screen title={text.account.chooseRole} place="first">
      <FormScroll>
        {choose.busy ? (
          <Skeleton />
        ) : (
          ROLES.map((role) => (
            <Card key={role}>
              <LinkRow
                icon={role === 'studio' ? 'business-outline' : 'body-outline'}
                title={text.account.roles[role].title}
                detail={text.account.roles[role].detail}
                onPress={() => confirm(role)}
              />
            </Card>
          ))
        )}
        <Button look="bare" label={text.account.signOut} onPress={leave.run} />
        <DeleteAccount />
      </FormScroll>
    </Screen>
  );
}
