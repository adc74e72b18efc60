import { COMMENT_LIMITS, commentInputSchema, countCharacters } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { Button, FormField } from '@/components/ui';
import { commentDrafted } from '@/features/account/accountSlice';
import { FailureNote } from '@/features/account/FailureNote';
import { useRequest } from '@/hooks/useRequest';
import { useStrings } from '@/i18n';
import { sendComment } from './commentThunks';
import { strings } from './strings';

export function CommentForm({ pointId }: { pointId: string }): ReactElement {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const request = useRequest(sendComment);
  const draft = useAppSelector(({ account }) => account.commentDrafts[pointId] ?? '');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(commentInputSchema),
    defaultValues: { pointId, text: draft },
  });
  const text = useWatch({ control, name: 'text' });
  // A sheet closes at a touch, so the text is kept outside it.
  useEffect(() => void dispatch(commentDrafted({ pointId, text })), [dispatch, pointId, text]);

  const post = handleSubmit(async (input) => {
    if ((await request.run(input)).succeeded) reset({ pointId, text: '' });
  });
  return (
    <>
      <FormField
        testID="comment-text"
        multiline
        control={control}
        name="text"
        label={t.field}
        hint={text && `${countCharacters(text)} / ${COMMENT_LIMITS.max}`}
        describeError={() => t.rule}
      />
      <FailureNote error={request.error} words={t.refusals} />
      {text !== '' && <Button testID="post-comment" label={t.post} busy={request.busy} onPress={post} />}
    </>
  );
}
