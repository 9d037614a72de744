import { useState } from 'react';

import { FormScroll } from '@/components/fields/FormScroll';
import { Callout } from '@/components/patterns/Callout';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { requestPasswordReset } from '@/features/account/account-source';
import { emailFormSchema } from '@/features/account/account.logic';
import { EmailField } from '@/features/account/components/CredentialFields';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const form = useSchemaForm({ email: route.params.email });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const submit = useAction(async () => {
    const entered = await form.validate(emailFormSchema);
    if (!entered) return;
    await requestPasswordReset(entered.email);
    setSentTo(entered.email);
  });
  return (
    <Screen title={text.account.resetPassword}>
      <FormScroll>
        <EmailField {...form.field('email')} onSubmitEditing={submit.run} />
        <Button label={text.account.sendResetLink} onPress={submit.run} busy={submit.busy} />
        {sentTo !== null && (
          <Callout tone="accent" icon="mail-outline" message={text.account.resetSent(sentTo)} />
        )}
      </FormScroll>
    </Screen>
  );
}
