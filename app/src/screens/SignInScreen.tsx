import type { Credentials, Vehicle } from '@bjnav/core/api';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '@/app/hooks';
import { StackPage } from '@/components/ui';
import { selectUser } from '@/features/account/accountSlice';
import { CredentialsForm, type SignInFormProps, type SignInStep } from '@/features/account/CredentialsForm';
import { ResetForm } from '@/features/account/ResetForm';
import { strings } from '@/features/account/strings';
import { UploadOffer } from '@/features/account/UploadOffer';
import { selectDeviceOnlyVehicles } from '@/features/account/vehicleChanges';
import { useStrings } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const t = useStrings(strings);
  const deviceOnly = useAppSelector(selectDeviceOnlyVehicles);
  const [returningUser] = useState(useAppSelector(selectUser));
  const [step, setStep] = useState<SignInStep>('signIn');
  const [typed, setTyped] = useState<Credentials>({ email: returningUser?.email ?? '', password: '' });
  const [offered, setOffered] = useState<Vehicle[] | null>(null);

  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const form: SignInFormProps = {
    typed,
    onStep(next, values) {
      setStep(next);
      setTyped(values);
    },
    onSignedIn: () => (deviceOnly.length > 0 ? setOffered(deviceOnly) : leave()),
  };

  if (offered) {
    return (
      <StackPage testID="upload-offer" navy title={t.upload}>
        <UploadOffer vehicles={offered} onDone={leave} />
      </StackPage>
    );
  }
  const reason = returningUser ? t.expired : t.purpose;
  return (
    <StackPage testID="sign-in-screen" navy title={t[step]} subtitle={step === 'reset' ? undefined : reason}>
      {step === 'reset' ? (
        <ResetForm {...form} />
      ) : (
        <CredentialsForm key={step} {...form} isNew={step === 'register'} />
      )}
    </StackPage>
  );
}
