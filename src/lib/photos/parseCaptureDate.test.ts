import { parseCaptureDate } from './parseCaptureDate';

test.each(['2026:04:01 00:30:00', '2026:04:01 23:59:59', '2026-04-01 12:00:00'])(
  "%s is 1 April, the day on the camera's clock",
  (dateTime) => {
    expect(parseCaptureDate(dateTime)).toBe('2026-04-01');
  },
);

test.each([undefined, '', '0000:00:00 00:00:00', '    :  :     :  :  ', '2026:02:30 10:00:00'])(
  '%j is no date',
  (dateTime) => {
    expect(parseCaptureDate(dateTime)).toBeNull();
  },
);
