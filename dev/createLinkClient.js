import { requestJson } from './requestJson.js';
import { getOrigin } from './settings.js';

/** Controls the link of `deviceName` in stack/networkShaper.js. */
export function createLinkClient(ports, deviceName) {
  const url = `${getOrigin(ports.networkShaper)}/links/${encodeURIComponent(deviceName)}`;
  return {
    /** Creates the link if necessary. Resolves the ports of its proxies, by server name. */
    updateSettings: (changes) => requestJson('PATCH', url, changes),
    deleteLink: () => requestJson('DELETE', url),
  };
}
