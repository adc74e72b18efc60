import { PROVINCES } from '@bjnav/core/plates';
import type { ErrorEvent } from '@sentry/react-native';

const PRIVATE: [RegExp, string][] = [
  [/\?[^\s"']*=[^\s"']*/g, '?[query]'],
  [/\/\d{1,2}\/\d+\/\d+/g, '/[tile]'],
  [/-?\d{1,3}\.\d{3,}/g, '[coordinate]'],
  [new RegExp(`[${PROVINCES}]\\s?[A-Z][\\s·-]?[A-Z\\d]{4,6}`, 'gi'), '[plate]'],
  [/[\w.+-]+@[\w-]+\.[\w.-]+/g, '[email]'],
];

const scrubText = (text: string | undefined): string | undefined =>
  text && PRIVATE.reduce((clean, [pattern, mark]) => clean.replace(pattern, mark), text);

/** Drops the parts of a report that hold free-form data, and masks what could place or name a driver in the rest. */
export function scrubEvent(event: ErrorEvent, uid: string | undefined): ErrorEvent {
  return {
    ...event,
    user: uid ? { id: uid } : undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((thrown) => ({ ...thrown, value: scrubText(thrown.value) })),
    },
  };
}
