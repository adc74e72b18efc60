import { type Credentials, loginSchema, registrationSchema } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Surface } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { EMAIL_INPUT } from './inputKinds';
import { register, signIn } from './sessionThunks';
import { strings } from './strings';
import { usePasswordInput } from './usePasswordInput';

export type SignInStep = 'signIn' | 'register' | 'reset';

export interface SignInFormProps {
  /** What was typed in the step before. */
  typed: Credentials;
  onStep: (step: SignInStep, typed: Credentials) => void;
  onSignedIn: () => void;
}

export function CredentialsForm({
  isNew,
  typed,
  onStep,
  onSignedIn,
}: SignInFormProps & { isNew: boolean }): ReactElement {
  const t = useStrings(strings);
  const passwordInput = usePasswordInput(isNew);
  const request = useRequest(isNew ? register : signIn);
  const { control, handleSubmit, getValues, setFocus } = useForm<Credentials>({
    resolver: zodResolver(isNew ? registrationSchema : loginSchema),
    defaultValues: typed,
  });
  const submit = handleSubmit(async (credentials) => {
    if ((await request.run(credentials)).succeeded) onSignedIn();
  });
  const goTo = (step: SignInStep) => (): void => onStep(step, getValues());

  return (
    <>
      <Surface>
        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t.email}
          describeError={() => t.emailRule}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          {...passwordInput}
          control={control}
          name="password"
          label={t.password}
          hint={isNew ? t.passwordRule : undefined}
          describeError={() => (isNew ? t.passwordRule : t.passwordMissing)}
          onSubmitEditing={() => submit()}
        />
      </Surface>
      <FailureNote error={request.error} words={t.refusals} />
      <Button testID="sign-in-submit" label={isNew ? t.register : t.signIn} busy={request.busy} onPress={submit} />
      {isNew ? (
        <Button testID="to-sign-in" kind="link" label={t.backToSignIn} onPress={goTo('signIn')} />
      ) : (
        <>
          <Button testID="to-register" kind="quiet" label={t.register} onPress={goTo('register')} />
          <Button testID="to-reset" kind="link" label={t.forgot} onPress={goTo('reset')} />
        </>
      )}
    </>
  );
}
