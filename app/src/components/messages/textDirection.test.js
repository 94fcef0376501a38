import { splitByDirection } from './textDirection';

test.each([
  ['', 'ltr'],
  ['Hello שלום', 'ltr'],
  ['你好', 'ltr'],
  ['שלום hello', 'rtl'],
  ['12:30 🌅 مرحبا', 'rtl'],
  ['𞤀𞤣𞤤𞤢𞤥', 'rtl'],
])('takes the direction of "%s" from its first letter', (text, direction) => {
  expect(splitByDirection(text)).toEqual([{ direction, text }]);
});

test('starts a block at each line whose direction differs', () => {
  expect(splitByDirection('Hello\nagain\n\nمرحبا')).toEqual([
    { direction: 'ltr', text: 'Hello\nagain' },
    { direction: 'rtl', text: '\nمرحبا' },
  ]);
});

test('keeps lines without a letter in the block beside them', () => {
  const text = '👋\nمرحبا\n\n73059';

  expect(splitByDirection(text)).toEqual([{ direction: 'rtl', text }]);
});
