import { type ReactElement, useState } from 'react';

import {
  type FakePurchaseState,
  PURCHASE_BEHAVIORS,
  type PurchaseBehavior,
} from '../../FakeBilling';
import type { PhoneControls } from '../phone/phoneControls';

export function BillingControls({ phone }: { phone: PhoneControls }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);

  function setPurchaseState(state: FakePurchaseState): void {
    setHasFailed(false);
    phone.billing.setPurchaseState(state).then(
      () => phone.resumeApp(),
      () => setHasFailed(true),
    );
  }

  return (
    <fieldset>
      <legend>App store</legend>
      <label>
        Next purchase
        <select
          defaultValue={phone.billing.state.behavior}
          onChange={event =>
            phone.billing.setState({ behavior: event.target.value as PurchaseBehavior })
          }
        >
          {Object.entries(PURCHASE_BEHAVIORS).map(([behavior, label]) => (
            <option key={behavior} value={behavior}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <button onClick={() => setPurchaseState('active')}>Complete the payment</button>
      <button onClick={() => setPurchaseState('expired')}>End the subscription</button>
      {hasFailed && <p role="status">The development server did not accept the change.</p>}
    </fieldset>
  );
}
