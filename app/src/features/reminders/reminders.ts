import { reminderInstant } from '@bjnav/core/api';
import { formatDay } from '@bjnav/core/phrases';
import type { Language, PermitType } from '@bjnav/core/rules';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '@/app/store';
import { selectApplications } from '@/features/permits/permitsSlice';
import { markSimulated } from '@/features/permits/permitWords';
import { strings as permitStrings } from '@/features/permits/strings';
import { strings as vehicleStrings } from '@/features/vehicles/strings';
import { selectStandingPermits } from '@/features/vehicles/traits';
import { selectVehicles } from '@/features/vehicles/vehiclesSlice';
import type { ScheduledNotice } from '@/services/notifications/types';
import { strings } from './strings';

/** The reminder, on or off, of a permit whose last day is known. */
export interface Reminder {
  /** That of the application or of the recorded permit. */
  id: string;
  source: 'official' | 'simulated' | 'recorded';
  plate: string;
  type: PermitType;
  validTo: string;
  enabled: boolean;
  leadDays: number;
  atMs: number;
}

const selectAllStandingPermits = lruMemoize(
  (state: RootState) => selectVehicles(state).flatMap(({ id }) => selectStandingPermits(state, id)),
  { resultEqualityCheck: shallowEqual },
);

export const selectReminders = createSelector(
  [
    selectApplications,
    selectAllStandingPermits,
    selectVehicles,
    (state: RootState) => state.permits.reminders,
    (state: RootState) => state.settings.leadDays,
  ],
  (applications, recordedPermits, vehicles, switches, leadDays): Reminder[] => {
    const approved = applications.flatMap(({ id, status, simulated, plate, permitType: type, validTo, reminder }) => {
      const source = simulated ? ('simulated' as const) : ('official' as const);
      return status === 'approved' && validTo ? { id, source, plate, type, validTo, enabled: reminder.enabled } : [];
    });
    const recorded = recordedPermits.flatMap(({ id, vehicleId, type, to: validTo }) => {
      const plate = vehicles.find((vehicle) => vehicle.id === vehicleId)?.plate;
      return plate ? { id, source: 'recorded' as const, plate, type, validTo, enabled: false } : [];
    });
    return [...approved, ...recorded].map((permit) => ({
      ...permit,
      enabled: switches[permit.id] ?? permit.enabled,
      leadDays,
      atMs: reminderInstant(permit.validTo, leadDays),
    }));
  },
);

export function reminderNotice(
  { id, source, plate, type, validTo, leadDays, atMs }: Reminder,
  lang: Language,
): ScheduledNotice {
  const t = strings[lang];
  const facts = [
    plate,
    permitStrings[lang].type[type],
    ...(source === 'recorded' ? [vehicleStrings[lang].selfReported] : []),
  ];
  return {
    id: `reminder ${id} ${atMs}`,
    atMs,
    applicationId: source === 'recorded' ? null : id,
    title: markSimulated(t.noticeTitle(leadDays), source === 'simulated', lang),
    body: `${facts.join(' · ')}\n${t.lastDay(formatDay(validTo, lang))}`,
  };
}
