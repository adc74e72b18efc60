import { isPending, NO_RESULT_NOTE, type PermitApplication, type PermitStatus } from '@bjnav/core/api';
import { formatDay } from '@bjnav/core/phrases';
import type { Language } from '@bjnav/core/rules';
import { beijingClock, beijingDate } from '@bjnav/core/time';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { strings } from './strings';

interface StatusLook {
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<PermitStatus | 'expired', StatusLook> = {
  submitted: { tone: 'info', icon: 'paper-plane' },
  reviewing: { tone: 'info', icon: 'time' },
  approved: { tone: 'clear', icon: 'checkmark-circle' },
  rejected: { tone: 'restricted', icon: 'close-circle' },
  failed: { tone: 'caution', icon: 'alert-circle' },
  expired: { tone: 'neutral', icon: 'hourglass' },
};

const hasExpired = ({ status, validTo }: PermitApplication, nowMs: number): boolean =>
  status === 'approved' && validTo !== null && validTo < beijingDate(nowMs);

export const markSimulated = (text: string, simulated: boolean, lang: Language): string =>
  simulated ? strings[lang].simulated(text) : text;

export function statusWords(
  application: PermitApplication,
  nowMs: number,
  lang: Language,
): StatusLook & { label: string } {
  const status = hasExpired(application, nowMs) ? 'expired' : application.status;
  return {
    ...LOOKS[status],
    // Green would say that the car may drive.
    ...(application.simulated && status === 'approved' && { tone: 'caution' }),
    label: markSimulated(strings[lang].status[status], application.simulated, lang),
  };
}

/** The validity when there is one, else the reason why not, else what was asked for. */
export function outcomeText(application: PermitApplication, lang: Language): string {
  const { status, note, validFrom, validTo, requestedStart, days } = application;
  const t = strings[lang];
  if (status === 'approved' && validFrom && validTo)
    return t.valid(formatDay(validFrom, lang), formatDay(validTo, lang));
  if (note) return note === NO_RESULT_NOTE ? t.noResult : note;
  return t.requested(formatDay(requestedStart, lang), t.dayCount(days));
}

export function resultWords(application: PermitApplication, lang: Language): { title: string; body: string } {
  const { status, simulated, plate, permitType } = application;
  const t = strings[lang];
  return {
    title: markSimulated(t.resultTitle(t.status[status]), simulated, lang),
    body: `${plate} · ${t.type[permitType]}\n${outcomeText(application, lang)}`,
  };
}

/** `8 Jan 09:00`, in Beijing. */
export const dayAndClock = (atMs: number, lang: Language): string =>
  `${formatDay(beijingDate(atMs), lang)} ${beijingClock(atMs)}`;

/** What a vehicle's card shows: its newest application, and any other that is pending or still good. */
export const applicationsOfNote = (all: PermitApplication[], plate: string, nowMs: number): PermitApplication[] =>
  all
    .filter((application) => application.plate === plate)
    .filter(
      (application, index) =>
        index === 0 ||
        isPending(application.status) ||
        (application.status === 'approved' && !hasExpired(application, nowMs)),
    );
