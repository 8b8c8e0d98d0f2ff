import { format } from 'date-fns/format';

import type { WeeklyTrigger } from '../../../services/notifications';

/** Draws the status bar and the home indicator. The time is CSS content, so no locator finds it. */
export function showSystemBars(): void {
  const systemBars = document.createElement('div');
  systemBars.className = 'system-bars';
  systemBars.ariaHidden = 'true';
  document.body.append(systemBars);

  function updateTime(): void {
    systemBars.dataset.time = format(Date.now(), 'h:mm');
  }
  updateTime();
  setInterval(updateTime, 10_000);
}

export function showNotification({ title, body }: WeeklyTrigger, onPress: () => void): void {
  const notification = document.createElement('button');
  notification.className = 'system-notification';
  const heading = document.createElement('strong');
  heading.textContent = title;
  notification.append(heading, body);
  notification.addEventListener('click', () => {
    notification.remove();
    onPress();
  });
  document.body.append(notification);
}
