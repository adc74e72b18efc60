import { countCharacters, feedbackCategorySchema, feedbackInputSchema } from '@bjnav/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppSelector } from '@/app/hooks';
import { Button, DiscardSheet, Empty, FormField, Rows, Segmented, Surface, Text, ToggleRow } from '@/components/ui';
import { FailureNote } from '@/features/account/FailureNote';
import { pointWords } from '@/features/points/pointWords';
import { selectPoints } from '@/features/reference/referenceSlice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRequest } from '@/hooks/useRequest';
import { useLanguage } from '@/i18n';
import { sendFeedback } from './feedbackThunks';
import { strings } from './strings';

export function FeedbackForm({ pointId }: { pointId?: string }): ReactElement {
  const lang = useLanguage();
  const t = strings[lang];
  const navigation = useNavigation();
  const point = useAppSelector(selectPoints).find(({ id }) => id === pointId);
  const request = useRequest(sendFeedback);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(feedbackInputSchema),
    defaultValues: { category: 'data', text: '', pointId },
  });
  const [category, text, attachedId] = useWatch({ control, name: ['category', 'text', 'pointId'] });
  const guard = useLeaveGuard(text !== '' && !request.succeeded);

  if (request.succeeded) {
    const action = { testID: 'feedback-done', label: t.done, onPress: navigation.goBack };
    return (
      <Empty testID="feedback-sent" icon="checkmark-circle" title={t.sentTitle} text={t.sentText} action={action} />
    );
  }
  const rule = t.rule(countCharacters(text));
  return (
    <>
      <Surface>
        <Segmented
          testID="feedback-category"
          label={t.category}
          options={feedbackCategorySchema.options.map((value) => ({ value, label: t.categories[value] }))}
          value={category}
          onChange={(value) => setValue('category', value)}
        />
        <FormField
          testID="feedback-text"
          multiline
          control={control}
          name="text"
          label={t.field}
          hint={rule}
          describeError={() => rule}
        />
      </Surface>
      {point && (
        <Rows>
          <ToggleRow
            testID="feedback-point"
            icon="location"
            title={t.point}
            subtitle={pointWords(point, null, lang).title}
            value={!!attachedId}
            onChange={(attach) => setValue('pointId', attach ? point.id : null)}
          />
        </Rows>
      )}
      <FailureNote error={request.error} words={t.refusals} />
      <Button
        testID="send-feedback"
        label={t.send}
        busy={request.busy}
        onPress={handleSubmit((input) => request.run(input))}
      />
      <Text variant="fine" color="soft" center>
        {t.privacy}
      </Text>
      <DiscardSheet guard={guard} />
    </>
  );
}
