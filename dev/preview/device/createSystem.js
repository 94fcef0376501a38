// The simulated operating system. It keeps the device's link, its stored settings and the status
// that the preview draws in step with the fakes.

const PERMISSION_NAMES = ['microphone', 'camera', 'notifications'];
const DEFAULT_SETTINGS = { isOnline: true, biometricResult: 'success', permissions: {} };

/** Returns `methods`, changed so that each calls `onChange` once it has finished. */
function observeMethods(methods, onChange) {
  const observeMethod =
    (method) =>
    (...args) => {
      const result = method(...args);
      if (result instanceof Promise) return result.finally(onChange);
      onChange();
      return result;
    };
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, observeMethod(method)]),
  );
}

export function createSystem({ fakes, link, storedEntries, permissionOverrides }) {
  const { adapters, controls } = fakes;
  const listeners = new Set();
  const stored = JSON.parse(storedEntries.get('settings')) ?? DEFAULT_SETTINGS;
  const switches = {
    isOnline: stored.isOnline,
    biometricResult: stored.biometricResult,
    appState: adapters.appLifecycle.getState(),
  };
  let backgroundTaskCount = 0;
  let linkUpdate = Promise.resolve();
  let linkSettingsJson;
  let status;

  function updateLink() {
    const isKeptRunning = backgroundTaskCount > 0 || status.callAudio.isSessionActive;
    const linkSettings = {
      isOnline: status.isOnline,
      isSuspended: status.appState === 'background' && !isKeptRunning,
    };
    if (JSON.stringify(linkSettings) !== linkSettingsJson) {
      linkSettingsJson = JSON.stringify(linkSettings);
      linkUpdate = linkUpdate.then(() => link.updateSettings(linkSettings));
    }
    return linkUpdate;
  }

  /** Resolves once the link matches the status. */
  function updateStatus(changes) {
    const { isOnline, biometricResult } = Object.assign(switches, changes);
    const permissions = Object.fromEntries(
      PERMISSION_NAMES.map((name) => [name, controls.getPermission(name)]),
    );
    status = {
      ...switches,
      permissions,
      notifications: controls.getNotifications(),
      callAudio: controls.getCallAudio(),
      sharedTexts: controls.getSharedTexts(),
    };
    storedEntries.set('settings', JSON.stringify({ isOnline, biometricResult, permissions }));
    listeners.forEach((listener) => listener(status));
    return updateLink();
  }

  function refreshStatus() {
    updateStatus();
  }

  // The link changes first, so that the app never hears of a network that is not there yet.
  const createSwitch = (name, setFake) => async (value) => {
    await updateStatus({ [name]: value });
    setFake(value);
  };

  const createBackgroundTask = (runTask) => async (event) => {
    backgroundTaskCount += 1;
    await updateStatus();
    await runTask(event);
    backgroundTaskCount -= 1;
    await updateStatus();
  };

  const initialPermissions = { ...stored.permissions, ...permissionOverrides };
  for (const name of PERMISSION_NAMES) {
    controls.setPermission(name, initialPermissions[name] ?? 'undetermined');
  }
  controls.setOnline(stored.isOnline);
  controls.setBiometricResult(stored.biometricResult);

  return {
    ready: updateStatus(),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    adapters: {
      callAudio: observeMethods(adapters.callAudio, refreshStatus),
      notifications: observeMethods(adapters.notifications, refreshStatus),
      permissions: observeMethods(adapters.permissions, refreshStatus),
      sharing: observeMethods(adapters.sharing, refreshStatus),
    },
    controls: {
      ...observeMethods({ setPermission: controls.setPermission }, refreshStatus),
      setOnline: createSwitch('isOnline', controls.setOnline),
      setAppState: createSwitch('appState', controls.setAppState),
      setBiometricResult: createSwitch('biometricResult', controls.setBiometricResult),
      fireWake: createBackgroundTask(controls.fireWake),
      pressNotificationAction: createBackgroundTask(controls.pressNotificationAction),
    },
  };
}
