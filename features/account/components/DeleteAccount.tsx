import { useState } from 'react';

import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { AppText } from '@/components/primitives/AppText';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { deleteAccount } from '../account-source';
import { passwordFormSchema } from '../account.logic';
import { PasswordField } from './CredentialFields';

function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const form = useSchemaForm({ password: '' });
  const submit = useAction(async () => {
    const entered = await form.validate(passwordFormSchema);
    if (entered)
      await deleteAccount(entered.password).catch(form.catchFieldErrors({ wrongPassword: 'password' }));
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

export function DeleteAccount() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="warning" label={text.account.delete} onPress={() => setOpen(true)} />
      {open && <DeleteAccountSheet onClose={() => setOpen(false)} />}
    </>
  );
}
