import { createListenerSet } from '../services/listenerSet';
import type {
  NotificationPermission,
  Notifications,
  WeeklyTrigger,
} from '../services/notifications';

export interface NotificationState {
  permission: NotificationPermission;
  /** What the user answers when the system asks for permission. */
  promptAnswer: 'granted' | 'denied';
  triggers: WeeklyTrigger[];
  settingsOpenCount: number;
}

export class FakeNotifications implements Notifications {
  state: NotificationState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    triggers: [],
    settingsOpenCount: 0,
  };
  onStateChange?: (state: NotificationState) => void;
  private readonly pressListeners = createListenerSet();

  getPermission = async (): Promise<NotificationPermission> => this.state.permission;

  requestPermission = async (): Promise<NotificationPermission> => {
    if (this.state.permission === 'undetermined') {
      this.setState({ permission: this.state.promptAnswer });
    }
    return this.state.permission;
  };

  openSystemSettings = async (): Promise<void> => {
    this.setState({ settingsOpenCount: this.state.settingsOpenCount + 1 });
  };

  listTriggerIds = async (): Promise<string[]> => this.state.triggers.map(({ id }) => id);

  scheduleWeeklyTrigger = async (trigger: WeeklyTrigger): Promise<void> => {
    const otherTriggers = this.state.triggers.filter(({ id }) => id !== trigger.id);
    this.setState({ triggers: [...otherTriggers, trigger] });
  };

  cancelTriggers = async (triggerIds: string[]): Promise<void> => {
    this.setState({ triggers: this.state.triggers.filter(({ id }) => !triggerIds.includes(id)) });
  };

  subscribeToPresses = this.pressListeners.subscribe;

  pressNotification(): void {
    this.pressListeners.notify();
  }

  setState(changes: Partial<NotificationState>): void {
    this.state = { ...this.state, ...changes };
    this.onStateChange?.(this.state);
  }
}
