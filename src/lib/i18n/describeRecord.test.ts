import { buildDate } from '@dev/fakes/buildRecords';

import { formatDateWithEra } from './describeRecord';

test('a Japanese date with its era names the month and day once', () => {
  const date = { ...buildDate(1615), month: 5, day: 7 };

  expect(formatDateWithEra(date, 'ja')).toBe('1615年（慶長20年）5月7日');
});
