import { newPasswordSchema } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Surface } from '@/components/ui';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { confirmReset } from './sessionThunks';
import { strings } from './strings';
import { usePasswordInput } from './usePasswordInput';

export function NewPasswordForm({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const t = useStrings(strings);
  const passwordInput = usePasswordInput(true);
  const request = useRequest(confirmReset);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = handleSubmit(async (newPassword) => {
    if ((await request.run(newPassword)).succeeded) onSignedIn();
  });

  return (
    <>
      <Surface>
        <FormField
          testID="reset-code"
          control={control}
          name="code"
          label={t.code}
          describeError={() => t.codeRule}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          {...passwordInput}
          control={control}
          name="password"
          label={t.newPassword}
          hint={t.passwordRule}
          describeError={() => t.passwordRule}
          onSubmitEditing={() => submit()}
        />
      </Surface>
      <FailureNote error={request.error} words={t.refusals} />
      <Button testID="set-password" label={t.setPassword} busy={request.busy} onPress={submit} />
    </>
  );
}
