import { type ReactElement, useState } from 'react';

import type { PhoneControls } from '../phone/phoneControls';

export function NotificationControls({ phone }: { phone: PhoneControls }): ReactElement {
  const [hasNoReminder, setHasNoReminder] = useState(false);

  function setAllowed(isAllowed: boolean): void {
    phone.notifications.setState({ permission: isAllowed ? 'granted' : 'denied' });
    phone.resumeApp();
  }

  return (
    <fieldset>
      <legend>Notifications</legend>
      <label>
        Allow notifications
        <input
          type="checkbox"
          defaultChecked={phone.notifications.state.permission !== 'denied'}
          onChange={event => setAllowed(event.target.checked)}
        />
      </label>
      <button onClick={() => setHasNoReminder(!phone.fireNextReminder())}>
        Fire the next reminder
      </button>
      {hasNoReminder && <p role="status">No reminder is scheduled.</p>}
    </fieldset>
  );
}
