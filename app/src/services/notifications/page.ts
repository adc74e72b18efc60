import { createSignal } from '@/lib/signal';
import type { Notice, TapHandler } from './types';

// What a phone's system draws for the app, the web build draws in the page from these.

export const pageNotices = createSignal<Notice[]>([]);

export const settingsHelpShown = createSignal(false);

export const tapHandlers = new Set<TapHandler>();

export const dismissNotice = (notice: Notice): void =>
  pageNotices.set(pageNotices.get().filter(({ id }) => id !== notice.id));

export function tapNotice(notice: Notice): void {
  dismissNotice(notice);
  tapHandlers.forEach((handler) => handler(notice.applicationId));
}
