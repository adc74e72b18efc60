import { formatDate } from '@bjnav/core/phrases';
import { beijingDate } from '@bjnav/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/app/hooks';
import { Button, Placeholder, Retry, Section, Text } from '@/components/ui';
import { selectUser } from '@/features/account/accountSlice';
import { useComments } from '@/hooks/useComments';
import { useLanguage } from '@/i18n';
import { sizes } from '@/theme';
import { CommentForm } from './CommentForm';
import { strings } from './strings';

export function CommentList({ pointId }: { pointId: string }): ReactElement {
  const lang = useLanguage();
  const t = strings[lang];
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const { comments, error, busy, retry, loadMore } = useComments(pointId);
  return (
    <Section testID="comments" title={t.title}>
      {user && <CommentForm key={`${user.uid} ${pointId}`} pointId={pointId} />}
      {!comments && !error && <Placeholder count={1} height={sizes.row} />}
      {comments?.length === 0 && <Text color="soft">{t.none}</Text>}
      {comments?.map(({ id, nickname, createdAt, text }) => (
        <View key={id} testID="comment">
          <Text variant="detail" color="soft">
            {`${nickname} · ${formatDate(beijingDate(Date.parse(createdAt)), lang)}`}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {!!error && <Retry testID="comments-retry" error={error} onRetry={retry} />}
      {loadMore && !error && (
        <Button testID="more-comments" kind="link" label={t.more} busy={busy} onPress={loadMore} />
      )}
      {user ? (
        <Button
          testID="report-point"
          kind="quiet"
          icon="flag"
          label={t.report}
          onPress={() => navigation.navigate('Feedback', { pointId })}
        />
      ) : (
        <Button testID="comment-sign-in" kind="quiet" label={t.signIn} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Section>
  );
}
