import { FormScroll } from '@/components/fields/FormScroll';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { signIn } from '@/features/account/account-source';
import { signInSchema } from '@/features/account/account.logic';
import { EmailField, PasswordField } from '@/features/account/components/CredentialFields';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useSchemaForm({ email: '', password: '' });
  const submit = useAction(async () => {
    const credentials = await form.validate(signInSchema);
    if (credentials)
      await signIn(credentials).catch(form.catchFieldErrors({ wrongSignIn: 'password', badEmail: 'email' }));
  });
  return (
    <Screen title={text.account.signIn}>
      <FormScroll>
        <EmailField {...form.field('email')} />
        <PasswordField {...form.field('password')} onSubmitEditing={submit.run} />
        <Button label={text.account.signIn} onPress={submit.run} busy={submit.busy} />
        <Button
          look="bare"
          label={text.account.forgotPassword}
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        />
      </FormScroll>
    </Screen>
  );
}
