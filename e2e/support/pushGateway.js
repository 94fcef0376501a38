import { requestJson } from '../../dev/requestJson.js';
import { getOrigin } from '../../dev/settings.js';
import { ports } from './ports.js';

const ORIGIN = getOrigin(ports.pushGateway);

/** Resolves every notification that the server has posted for `token`, in gorush's format. */
export function getPushes(token) {
  return requestJson('GET', `${ORIGIN}/pushes?${new URLSearchParams({ token })}`);
}

/** @param {import('../../dev/stack/pushGateway.js').PushMode} mode */
export function setPushMode(token, mode) {
  return requestJson('PUT', `${ORIGIN}/mode`, { token, mode });
}
