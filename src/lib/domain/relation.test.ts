import { joinPeriods } from './relation';

test('two open periods that would join to one without years are both kept', () => {
  const periods = [
    { fromYear: null, toYear: 1570 },
    { fromYear: 1570, toYear: null },
  ];

  expect(joinPeriods(periods)).toEqual(periods);
});
