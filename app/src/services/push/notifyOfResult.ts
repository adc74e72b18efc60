import type { PermitApplication } from '@bjnav/core/api';
import type { RootState } from '@/app/store';
import { resultWords } from '@/features/permits/permitWords';
import { selectLanguage } from '@/i18n';
import { notifier } from '@/services/notifications/notifier';

export async function notifyOfResult(application: PermitApplication, state: RootState): Promise<void> {
  if (!state.permits.resultsOn || (await notifier.permission()) !== 'granted') return;
  const { id } = application;
  await notifier.show({ id: `result ${id}`, applicationId: id, ...resultWords(application, selectLanguage(state)) });
}
