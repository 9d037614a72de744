import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { IconButton } from '@/components/primitives/IconButton';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { MIN_PASSWORD_LENGTH } from '../account.logic';

type Props = FieldProps<string> & { onSubmitEditing?(): void };

export function EmailField(props: Props) {
  return (
    <TextField
      {...props}
      label={text.account.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      label={text.account.password}
      hint={isNew ? text.account.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      button={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? text.account.hidePassword : text.account.showPassword}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
