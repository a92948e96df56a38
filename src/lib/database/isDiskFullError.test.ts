import { isDiskFullError } from './isDiskFullError';

test.each([
  ['database or disk is full', true],
  ['write failed: ENOSPC (No space left on device)', true],
  ['十分な空き領域がないため、ファイル“a.jpg”を保存できません。', true],
  ['disk I/O error', false],
])('isDiskFullError of "%s" is %s', (message, expected) => {
  expect(isDiskFullError(new Error(message))).toBe(expected);
});
