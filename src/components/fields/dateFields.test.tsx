import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { fillField, press } from '@dev/testing/userActions';

beforeEach(async () => {
  await renderApp();
  await press('Add');
});

test('a whole date that replaces an approximate year is exact', async () => {
  await fillField('Born: Year', 'c. 1528');
  await fillField('Born: Year', '天正10年12月26日');

  expect(screen.getByRole('checkbox', { name: 'Born: Approximate' })).not.toBeChecked();
});

test('Clear empties the year, month and day together', async () => {
  await fillField('Born: Year', '1582/6/2');
  await press('Born: Clear');

  const texts = ['Year', 'Month', 'Day'].map(
    (part) => screen.getByLabelText(`Born: ${part}`).props.value,
  );
  expect(texts).toEqual(['', '', '']);
});

test('an era year becomes its Western number when the field loses focus', async () => {
  await press('Add a name');
  await fillField('From year', '天正11年');

  expect(screen.getByLabelText('From year')).toHaveDisplayValue('1583');
});
