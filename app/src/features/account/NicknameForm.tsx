import { profileSchema } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, DiscardSheet, FormField, Note, Surface } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRequest } from '@/hooks/useRequest';
import { commonStrings, useStrings } from '@/i18n';
import { FailureNote } from './FailureNote';
import { saveProfile } from './sessionThunks';
import { strings } from './strings';

export function NicknameForm({ nickname }: { nickname: string }): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const request = useRequest(saveProfile);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(profileSchema),
    values: { nickname },
  });
  const { isDirty } = formState;
  const guard = useLeaveGuard(isDirty);
  const save = handleSubmit(async (profile) => {
    if ((await request.run(profile)).succeeded) reset(profile);
  });

  return (
    <Surface>
      <FormField
        testID="nickname"
        control={control}
        name="nickname"
        label={t.nickname}
        hint={t.nicknameHint}
        describeError={() => t.nicknameRule}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <FailureNote error={request.error} />
      {isDirty && <Button testID="save-nickname" label={common.save} busy={request.busy} onPress={save} />}
      {!isDirty && request.succeeded && <Note tone="clear" text={t.nicknameSaved} />}
      <DiscardSheet guard={guard} />
    </Surface>
  );
}
