import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_NUMBER, MIN_NUMBER } from './limits.js';
import { parseNumber } from './parseNumber.js';

const PROPERTY_OPTIONS = { seed: 48271, numRuns: 300 };
const numberArbitrary = fc.integer({ min: MIN_NUMBER, max: MAX_NUMBER });

describe('parseNumber', () => {
  test.each([
    ['plain digits', '48271'],
    ['surrounding white space', ' \t48271\r\n'],
    ['spaces', '48 271'],
    ['a no-break space', '48\u00a0271'],
    ['hyphens', '4-8-2-7-1'],
    ['an en dash', '482–71'],
    ['a thousands separator', '48,271'],
    ['a full stop after it', '48271.'],
    ['brackets', '(482) 71'],
    ['quotation marks', '“48271”'],
    ['a number sign', '#48271'],
    ['directional marks', '\u202a48271\u202c'],
    ['a byte order mark', '\ufeff48271'],
    ['Arabic-Indic digits', '٤٨٢٧١'],
    ['Persian digits', '۴۸۲۷۱'],
    ['Devanagari digits', '४८२७१'],
    ['full-width digits', '４８２７１'],
    ['mathematical sans-serif bold digits', '𝟰𝟴𝟮𝟳𝟭'],
    ['keycap emoji', '4️⃣8️⃣2️⃣7️⃣1️⃣'],
  ])('accepts %s', (description, input) => {
    expect(parseNumber(input)).toEqual({ digits: '48271', isComplete: true });
  });

  test.each([
    ['', ''],
    ['48 27', '4827'],
  ])('reports %j as incomplete', (input, digits) => {
    expect(parseNumber(input)).toEqual({ digits, isComplete: false });
  });

  test.each([
    ['482719', 'tooLong'],
    ['020 7946 0958', 'tooLong'],
    ['4'.repeat(100_000), 'tooLong'],
    ['04827', 'leadingZero'],
    ['4827l', 'invalidCharacter'],
    ['call 48271', 'invalidCharacter'],
    ['+48271', 'invalidCharacter'],
    ['4827²', 'invalidCharacter'],
  ])('refuses input %#', (input, error) => {
    expect(parseNumber(input)).toEqual({ error });
  });

  test('reads a number as any locale formats it', () => {
    const localeArbitrary = fc.constantFrom('ar-EG', 'bn', 'de', 'de-CH', 'fa', 'fr', 'my', 'ne');

    fc.assert(
      fc.property(numberArbitrary, localeArbitrary, (number, locale) => {
        expect(parseNumber(number.toLocaleString(locale)).digits).toBe(String(number));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never drops a digit of its input', () => {
    const characterArbitrary = fc.oneof(
      fc.constantFrom(...'0123456789 -'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );

    fc.assert(
      fc.property(fc.string({ unit: characterArbitrary, maxLength: 8 }), (input) => {
        const { digits, error } = parseNumber(input);
        fc.pre(!error);
        expect(digits).toHaveLength(input.match(/\p{Nd}/gu)?.length ?? 0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
