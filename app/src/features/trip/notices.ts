import { isCertainBan } from '@bjnav/core/guidance';
import { formatDistance, verdictWords } from '@bjnav/core/phrases';
import type { Language } from '@bjnav/core/rules';
import type { NoteProps } from '@/components/ui';
import { POINT_ICONS, pointWords } from '@/features/points/pointWords';
import { strings } from './strings';
import { type ActiveTrip, isRerouting } from './tripSlice';

export interface Notice extends Pick<NoteProps, 'tone' | 'icon' | 'title' | 'text' | 'action'> {
  id: string;
  /** It would stay for the whole trip, so the driver may put it away. */
  standing?: boolean;
  /** The car is already under this ban. */
  entered?: boolean;
}

/** Until a ban is this near, it takes one line and may be put away. */
const BAN_NEAR_M = 3000;

function banNotice({ view, replanning }: ActiveTrip, lang: Language): Notice | null {
  const t = strings[lang];
  const ahead = view.restrictions.filter(({ closure }) => closure.kind === 'ban');
  const ban = ahead.find(isCertainBan) ?? ahead.at(0);
  if (!ban) return null;
  const { closure, fromM, toM } = ban;
  const certain = isCertainBan(ban);
  const [id, tone] = certain ? (['ban', 'restricted'] as const) : (['possible-ban', 'caution'] as const);
  const title = certain ? closure.title[lang] : t.mayApply(closure.title[lang]);
  if (fromM - view.traveledM > BAN_NEAR_M && replanning?.reason !== 'ban') {
    return {
      id: `far-${id}-${closure.ruleId}`,
      tone,
      title: t.banFar(title, formatDistance(fromM - view.traveledM, lang)),
      standing: true,
    };
  }
  const where =
    fromM > view.traveledM
      ? t.banIn(formatDistance(fromM - view.traveledM, lang), closure.zoneName[lang])
      : t.banHere(formatDistance(toM - view.traveledM, lang));
  const search = replanning?.reason === 'ban' ? [replanning.failed ? t.noLawful : t.seekingLawful] : [];
  return { id, tone, title, text: [where, ...search].join('\n'), standing: !certain, entered: fromM <= view.traveledM };
}

function pointNotice({ view: { point, traveledM } }: ActiveTrip, lang: Language): Notice | null {
  if (!point) return null;
  const { kind } = point.point;
  const title = `${formatDistance(point.alongM - traveledM, lang)} · ${pointWords(point.point, null, lang).title}`;
  return { id: 'point', tone: kind === 'restriction' ? 'caution' : 'info', icon: POINT_ICONS[kind], title };
}

function signalNotice({ view: { car, signal } }: ActiveTrip, lang: Language): Notice | null {
  if (!car || signal === 'good') return null;
  return { id: 'signal', tone: 'caution', icon: 'cellular-outline', text: strings[lang].signal[signal] };
}

/** The verdict's reservations stay in view. A route is never called clear here, since that was judged for the departure. */
function verdictNotice({ route, view, pace }: ActiveTrip, lang: Language): Notice | null {
  if (view.scheduleExpired) return { id: 'expired', tone: 'caution', text: strings[lang].expired };
  const { tone, sentence } = verdictWords(
    { ...route, simulation: pace === null ? route.simulation : null },
    lang,
    view.atMs,
  );
  return tone === 'caution' ? { id: `verdict-${route.id}`, tone, text: sentence, standing: true } : null;
}

/** What to tell the driver besides the next maneuver, the gravest first. */
export function noticesOf(trip: ActiveTrip, lang: Language): Notice[] {
  const t = strings[lang];
  const { replanning, foregroundOnly } = trip;
  const ban = isRerouting(replanning) ? null : banNotice(trip, lang);
  const notices: (Notice | null | false)[] = [
    !ban?.entered && ban,
    replanning?.reason === 'driver' && replanning.failed && { id: 'replan', tone: 'caution', text: t.replanFailed },
    signalNotice(trip, lang),
    pointNotice(trip, lang),
    // It may last for the whole trip, and a small screen has room for one notice.
    !!ban?.entered && ban,
    foregroundOnly && { id: 'foreground', tone: 'caution', text: t.foregroundOnly, standing: true },
    verdictNotice(trip, lang),
  ];
  return notices.filter((notice) => !!notice);
}
