import { formatRelativeSentTime } from './formatSentTime';

const serverTime = new Date(2027, 0, 10, 9, 41).getTime();

test.each([
  ['under a minute ago', new Date(2027, 0, 10, 9, 40, 1), /^Just now$/],
  ['slightly in the future', new Date(2027, 0, 10, 9, 41, 2), /^Just now$/],
  ['59 minutes ago', new Date(2027, 0, 10, 8, 42), /^59 min ago$/],
  ['an hour ago', new Date(2027, 0, 10, 8, 41), /^Today, 0?8.41/],
  ['before midnight', new Date(2027, 0, 9, 23, 59), /^Yesterday, (23|11).59/],
  ['five days ago', new Date(2027, 0, 5, 8, 41), /^Tuesday, /],
  ["on today's weekday last week", new Date(2027, 0, 3, 22, 0), /^Last Sunday, /],
])('formats a time %s', (description, sentDate, expectedPattern) => {
  expect(formatRelativeSentTime(sentDate.getTime(), serverTime)).toMatch(expectedPattern);
});
