import { resetRequestSchema } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Note, Surface } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import type { SignInFormProps } from './CredentialsForm';
import { FailureNote } from './FailureNote';
import { EMAIL_INPUT } from './inputKinds';
import { NewPasswordForm } from './NewPasswordForm';
import { requestReset } from './sessionThunks';
import { strings } from './strings';

export function ResetForm({ typed, onStep, onSignedIn }: SignInFormProps): ReactElement {
  const t = useStrings(strings);
  const request = useRequest(requestReset);
  const [sentNote, setSentNote] = useState<string | null>(null);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: typed.email },
  });
  const submit = handleSubmit(async ({ email }) => {
    const { value } = await request.run(email);
    if (value) setSentNote(t.codeSent[value.delivery](email));
  });

  if (sentNote) {
    return (
      <>
        <Note testID="reset-sent" tone="info" icon="mail" text={sentNote} />
        <NewPasswordForm onSignedIn={onSignedIn} />
        <Button kind="link" label={t.sendAgain} onPress={() => setSentNote(null)} />
      </>
    );
  }
  return (
    <>
      <Surface>
        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t.email}
          describeError={() => t.emailRule}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
      </Surface>
      <FailureNote error={request.error} words={t.refusals} />
      <Button testID="send-reset" label={t.sendCode} busy={request.busy} onPress={submit} />
      <Button
        testID="to-sign-in"
        kind="link"
        label={t.backToSignIn}
        onPress={() => onStep('signIn', { ...typed, email: getValues('email') })}
      />
    </>
  );
}
