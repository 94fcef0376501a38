import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import NumberField from './NumberField';

function ControlledField() {
  const [value, setValue] = useState('19');
  return <NumberField label="To" value={value} onChangeValue={setValue} />;
}

function enterText(text) {
  fireEvent.changeText(screen.getByLabelText('To'), text);
}

beforeEach(() => render(<ControlledField />));

test('accepts a number with separators', () => {
  enterText('(730) 59');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('73059');
});

test('refuses a longer number instead of truncating it', () => {
  enterText('730591');

  expect(screen.getByLabelText('To')).toHaveDisplayValue('19');
  expect(screen.getByRole('alert')).toHaveTextContent('Too long: a Fiveline number has 5 digits');
});

test('clears the refusal at the next valid input', () => {
  enterText('19a');

  enterText('194');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('has a complete number read digit by digit', () => {
  enterText('73059');

  expect(screen.getByLabelText('To')).toHaveAccessibilityValue({ text: '7 3 0 5 9' });
});
