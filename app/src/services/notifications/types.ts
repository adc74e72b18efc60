import type { Settings } from '@/features/settings/settingsSlice';

export type NotificationPermission = Settings['notifPermission'];

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens. Null is a recorded permit, which is on the Vehicles tab. */
  applicationId: string | null;
}

export interface ScheduledNotice extends Notice {
  atMs: number;
}

export type TapHandler = (applicationId: string | null) => void;

export interface Notifier {
  /** True where nothing can be shown once the app is closed. */
  needsOpenApp: boolean;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): void;
  show(notice: Notice): Promise<void>;
  /** Makes these the only notices to come. */
  schedule(notices: ScheduledNotice[]): Promise<void>;
  dismissShown(): Promise<void>;
  /** Also reports the tap that started the app. Gives a function that stops listening. */
  onTap(handler: TapHandler): () => void;
}
