import { useSyncExternalStore } from 'react';

const PERMISSION_LABELS = {
  microphone: 'Microphone',
  camera: 'Camera',
  notifications: 'Notifications',
};
const BIOMETRIC_RESULT_LABELS = {
  success: 'Passes',
  cancelled: 'Cancelled',
  failed: 'Fails',
  lockedOut: 'Locked out',
};

function Switch({ label, isOn, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

/** What a person would do to the phone outside the app. */
export default function Switches({ controls, system, onRelaunch }) {
  const status = useSyncExternalStore(system.subscribe, system.getStatus);

  // A permission changes in the system's settings, so the app leaves the foreground meanwhile.
  async function setPermission(name, isAllowed) {
    await controls.setAppState('background');
    controls.setPermission(name, isAllowed ? 'granted' : 'denied');
    await controls.setAppState(status.appState);
  }

  return (
    <>
      <fieldset>
        <legend>Device</legend>
        <Switch
          label="Airplane mode"
          isOn={!status.isOnline}
          onChange={(isOn) => controls.setOnline(!isOn)}
        />
        <Switch
          label="In background"
          isOn={status.appState === 'background'}
          onChange={(isOn) => controls.setAppState(isOn ? 'background' : 'active')}
        />
        <label>
          Biometrics
          <select
            value={status.biometricResult}
            onChange={(event) => controls.setBiometricResult(event.target.value)}
          >
            {Object.entries(BIOMETRIC_RESULT_LABELS).map(([result, label]) => (
              <option key={result} value={result}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            isOn={status.permissions[name] !== 'denied'}
            onChange={(isOn) => setPermission(name, isOn)}
          />
        ))}
      </fieldset>
      <button onClick={onRelaunch}>Relaunch the app</button>
    </>
  );
}
