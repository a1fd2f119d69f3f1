import {type ReactNode, useSyncExternalStore} from 'react';

import {SWITCH_OPTIONS, type SwitchName} from '../../fakes/switches';
import {device} from '../device';

const SWITCH_ROWS: {name: SwitchName; label: string}[] = [
  {name: 'platform', label: 'Platform'},
  {name: 'network', label: 'Network'},
  {name: 'notificationPermission', label: 'Notification permission'},
  {name: 'permissionPrompt', label: 'Answer to the permission request'},
  {name: 'push', label: 'Push gateway'},
  {name: 'galleryPermission', label: 'Gallery permission'},
  {name: 'ad', label: 'Ads'},
  {name: 'playStore', label: 'Google Play'},
  {name: 'payment', label: 'Next payment'},
  {name: 'ownedPurchase', label: 'Purchase on the Google account'},
];

function selectOption(name: SwitchName, option: string): void {
  device.setSwitches({[name]: option});
  // The platform determines which services the app receives at launch.
  if (name === 'platform') {
    window.location.reload();
  }
}

export function SwitchesSection(): ReactNode {
  const switches = useSyncExternalStore(
    device.subscribe,
    () => device.switches,
  );

  return (
    <section>
      <h2>Device switches</h2>
      {SWITCH_ROWS.map(({name, label}) => (
        <fieldset key={name}>
          <legend>{label}</legend>
          <div className="segmented-control">
            {SWITCH_OPTIONS[name].map(option => (
              <label key={option}>
                <input
                  type="radio"
                  name={name}
                  checked={switches[name] === option}
                  onChange={() => selectOption(name, option)}
                />
                {option}
              </label>
            ))}
          </div>
        </fieldset>
      ))}
    </section>
  );
}
