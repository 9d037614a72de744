import { FormScroll } from '@/components/fields/FormScroll';
import { SwitchField } from '@/components/fields/SwitchField';
import { Screen } from '@/components/patterns/Screen';
import { Button } from '@/components/primitives/Button';
import { signUp } from '@/features/account/account-source';
import { signUpSchema } from '@/features/account/account.logic';
import { EmailField, PasswordField } from '@/features/account/components/CredentialFields';
import { LegalLinks } from '@/features/account/components/LegalLinks';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

export function SignUpScreen() {
  const form = useSchemaForm({ email: '', password: '', acceptsTerms: false });
  const submit = useAction(async () => {
    const credentials = await form.validate(signUpSchema);
    if (credentials)
      await signUp(credentials).catch(
        form.catchFieldErrors({ emailTaken: 'email', badEmail: 'email', weakPassword: 'password' }),
      );
  });
  return (
    <Screen title={text.account.signUp}>
      <FormScroll>
        <EmailField {...form.field('email')} />
        <PasswordField isNew {...form.field('password')} />
        <SwitchField
          label={text.account.acceptTerms}
          hint={text.account.termsHint}
          {...form.field('acceptsTerms')}
        />
        <Button label={text.account.signUp} onPress={submit.run} busy={submit.busy} />
        <LegalLinks pages={['terms', 'privacy']} />
      </FormScroll>
    </Screen>
  );
}
