import type { ReactElement } from 'react';
import { PageNotices } from '@/features/reminders/PageNotices';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useNotifications } from '@/hooks/useNotifications';

/** Mounted once, after the navigator is ready. */
export function AccountEffects(): ReactElement {
  useAccountSync();
  useNotifications();
  return <PageNotices />;
}
