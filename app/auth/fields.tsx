// The e-mail and password fields, set up for the keyboard and for password managers.
import { type ComponentProps, useState } from 'react';
import { IconButton } from '@/components/button';
import { Field } from '@/components/field';

type Props = Partial<ComponentProps<typeof Field>>;

export const EmailField = (props: Props) => (
  <Field label="E-mail" inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

export function PasswordField({ fresh, ...props }: Props & { fresh?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      secureTextEntry={!shown}
      autoComplete={fresh ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      hint={fresh ? 'At least 8 characters.' : undefined}
      right={
        <IconButton
          icon={shown ? 'visibility-off' : 'visibility'}
          label={shown ? 'Hide what I type' : 'Show what I type'}
          tone="neutral"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
