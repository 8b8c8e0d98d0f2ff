export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface WeeklyTrigger {
  /** Scheduling an ID that is already pending replaces that trigger. */
  id: string;
  title: string;
  body: string;
  /** Unix time in milliseconds of the next occurrence. */
  firstFireAt: number;
}

export interface Notifications {
  /** Android also reports `denied` before the user has been asked, so always request as well. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listTriggerIds(): Promise<string[]>;
  /** Rejects if `firstFireAt` is not in the future. */
  scheduleWeeklyTrigger(trigger: WeeklyTrigger): Promise<void>;
  cancelTriggers(triggerIds: string[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: () => void): () => void;
}
