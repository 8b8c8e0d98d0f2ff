import type { ReactElement } from 'react';

import type { PhoneControls } from '../phone/phoneControls';

export function NetworkControls({ phone }: { phone: PhoneControls }): ReactElement {
  return (
    <fieldset>
      <legend>Network</legend>
      <label>
        Offline
        <input
          type="checkbox"
          defaultChecked={phone.isOffline()}
          onChange={event => phone.setOffline(event.target.checked)}
        />
      </label>
    </fieldset>
  );
}
