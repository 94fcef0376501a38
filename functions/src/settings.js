import { IceServersSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { DEFAULT_RATE_LIMITS } from './rate-limits/defaultRateLimits.js';

/** Its message names the setting and never holds the value, so it is safe to log. */
export class SettingError extends Error {
  name = 'SettingError';
}

const NON_EMPTY_STRING = { schema: v.pipe(v.string(), v.nonEmpty()), format: 'a non-empty string' };
const SECRET = { schema: v.pipe(v.string(), v.minLength(32)), format: 'at least 32 characters' };
const HTTP_URL = {
  schema: v.pipe(v.string(), v.url(), v.regex(/^https?:/)),
  format: 'an http: or https: URL',
};
const TURN_URL_LIST = {
  schema: v.pipe(
    v.string(),
    v.transform((text) => text.split(',').map((url) => url.trim())),
    IceServersSchema.item.entries.urls,
  ),
  format: 'comma-separated turn: or turns: URLs',
};
const RATE_LIMIT_NAMES = Object.keys(DEFAULT_RATE_LIMITS);
const RATE_LIMIT_OVERRIDES = {
  schema: v.pipe(
    v.string(),
    v.parseJson(),
    v.record(v.picklist(RATE_LIMIT_NAMES), v.pipe(v.number(), v.safeInteger(), v.minValue(1))),
  ),
  format: `a JSON object of positive integers with keys among ${RATE_LIMIT_NAMES.join(', ')}`,
};

/**
 * @typedef {object} Settings
 * @property {string} hashSecret
 * @property {{ urls: string[], secret: string }} relay
 * @property {{ url: string, token: string, iosTopic: string } | null} pushGateway
 * @property {typeof DEFAULT_RATE_LIMITS} rateLimits
 */

/**
 * @param {Record<string, string | undefined>} values The Firebase parameters and secrets, by name.
 * @returns {Settings}
 * @throws {SettingError}
 */
export function parseSettings(values) {
  function parseSetting(name, { schema, format }) {
    // A secret that was piped in from a command ends with a line break.
    const result = v.safeParse(schema, values[name]?.trim());
    if (result.success) return result.output;
    throw new SettingError(`Setting ${name} is missing or invalid: expected ${format}`);
  }

  return {
    hashSecret: parseSetting('HASH_SECRET', SECRET),
    relay: {
      urls: parseSetting('TURN_URLS', TURN_URL_LIST),
      secret: parseSetting('TURN_SECRET', SECRET),
    },
    pushGateway: values.PUSH_GATEWAY_URL
      ? {
          url: parseSetting('PUSH_GATEWAY_URL', HTTP_URL),
          token: parseSetting('PUSH_GATEWAY_TOKEN', NON_EMPTY_STRING),
          iosTopic: parseSetting('PUSH_IOS_TOPIC', NON_EMPTY_STRING),
        }
      : null,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      ...(values.RATE_LIMITS && parseSetting('RATE_LIMITS', RATE_LIMIT_OVERRIDES)),
    },
  };
}
