import { type ReactElement, useEffect, useState } from 'react';

import { createSnapshot, type SeedLedger } from '../../appSnapshot';
import { addSampleHousehold } from '../../sampleHousehold/addSampleHousehold';
import { openSqlJsDatabase } from '../openSqlJsDatabase';
import type { PhoneControls } from '../phone/phoneControls';
import { installApp } from '../phone/storage';
import { BillingControls } from './BillingControls';
import { CaughtMail } from './CaughtMail';
import { NetworkControls } from './NetworkControls';
import { NotificationControls } from './NotificationControls';

const phoneSizes = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const fontScales = [1, 1.3, 1.5, 2];

export function Workbench(): ReactElement {
  const [sizeIndex, setSizeIndex] = useState(0);
  const [fontScale, setFontScale] = useState(1);
  const [launchCount, setLaunchCount] = useState(0);
  const [isInstalling, setIsInstalling] = useState(false);
  const [phone, setPhone] = useState<PhoneControls | null>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent): void {
      if (event.origin === location.origin && event.data === 'phoneStarted') {
        setPhone((event.source as Window).phone);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function restartApp(): void {
    setPhone(null);
    setLaunchCount(count => count + 1);
  }

  async function reinstallApp(seedLedger?: SeedLedger): Promise<void> {
    setPhone(null);
    setIsInstalling(true);
    await installApp(
      seedLedger && (await createSnapshot(await openSqlJsDatabase(), seedLedger, Date.now())),
    );
    setIsInstalling(false);
  }

  return (
    <main className="workbench">
      <div className="phone" style={phoneSizes[sizeIndex]}>
        {!isInstalling && (
          <iframe key={launchCount} title="Degchi" src={`/?fontScale=${fontScale}`} />
        )}
      </div>
      <aside>
        <h1>Degchi preview</h1>
        <p>The app, on stand-ins for the phone. It follows your system’s light or dark theme.</p>
        <fieldset disabled={isInstalling}>
          <legend>Phone</legend>
          <label>
            Screen
            <select value={sizeIndex} onChange={event => setSizeIndex(Number(event.target.value))}>
              {phoneSizes.map(({ width, height }, index) => (
                <option key={width} value={index}>{`${width} × ${height}`}</option>
              ))}
            </select>
          </label>
          <label>
            Font size
            <select value={fontScale} onChange={event => setFontScale(Number(event.target.value))}>
              {fontScales.map(scale => (
                <option key={scale} value={scale}>{`${scale * 100}%`}</option>
              ))}
            </select>
          </label>
          <button onClick={() => reinstallApp(addSampleHousehold)}>
            Reinstall with a sample household
          </button>
          <button onClick={() => reinstallApp()}>Reinstall</button>
          <button onClick={restartApp}>Restart</button>
        </fieldset>
        {phone && (
          <>
            <NetworkControls phone={phone} />
            <BillingControls phone={phone} />
            <NotificationControls phone={phone} />
          </>
        )}
        <CaughtMail />
      </aside>
    </main>
  );
}
