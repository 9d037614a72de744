import { useState } from 'react';

import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { deleteAccount } from '../account-source';
import { passwordFormSchema } from '../account.logic';
import { PasswordField } from './CredentialFields';

/** `onDeleted` tidies up what the account left outside the app. */
type Props = { onDeleted?(): unknown };

function DeleteAccountSheet({ onDeleted, onClose }: Props & { onClose(): void }) {
  const form = useSchemaForm({ password: '' });
  const submit = useAction(async () => {
    const entered = await form.validate(passwordFormSchema);
    if (entered)
      await deleteAccount(entered.password).then(
        onDeleted,
        form.catchFieldErrors({ wrongPassword: 'password' }),
      );
  });
  return (
    <Sheet
      title={text.account.delete}
      onClose={onClose}
      actions={
        <Button
          look="danger"
          label={text.account.deleteForGood}
          onPress={submit.run}
          busy={submit.busy}
          grow
        />
      }
    >
      <AppText>{text.account.deleteWarning}</AppText>
      <PasswordField {...form.field('password')} />
    </Sheet>
  );
}

export function DeleteAccount({ onDeleted }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="warning" label={text.account.delete} onPress={() => setOpen(true)} />
      {open && <DeleteAccountSheet onDeleted={onDeleted} onClose={() => setOpen(false)} />}
    </>
  );
}
