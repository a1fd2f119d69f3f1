import {type ReactNode, useSyncExternalStore} from 'react';

import {SWITCH_OPTIONS, type SwitchName} from '../../fakes/switches';
import {device} from '../device';

const SWITCH_ROWS: {name: SwitchName; label: string}[] = [
  {name: 'platform', label: 'Platform'},
  {name: 'network', label: 'Network'},
  {name: 'notificationPermission', label: 'Notifications'},
  {name: 'permissionPrompt', label: 'Permission prompt'},
  {name: 'push', label: 'Push gateway'},
  {name: 'galleryPermission', label: 'Gallery permission'},
  {name: 'ad', label: 'Ads'},
  {name: 'playStore', label: 'Google Play'},
  {name: 'payment', label: 'Next payment'},
  {name: 'ownedPurchase', label: 'Owned purchase'},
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
        <label key={name} className="panel-row">
          {label}
          <select
            value={switches[name]}
            onChange={event => selectOption(name, event.target.value)}>
            {SWITCH_OPTIONS[name].map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </section>
  );
}
