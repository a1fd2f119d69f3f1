import '../../../i18n/i18n';
import {formatRelativeTime} from './format';

const NOW = new Date('2027-03-10T15:00');

it.each([
  ['2027-03-10T15:02', 'Just now'],
  ['2027-03-10T14:59:30', 'Just now'],
  ['2027-03-10T14:42', '18 min ago'],
  ['2027-03-10T11:30', '3 h ago'],
  ['2027-03-09T23:00', 'Yesterday'],
  ['2027-03-05T12:00', 'Friday'],
  ['2027-03-03T12:00', 'Mar 3'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatRelativeTime(date, NOW)).toBe(expectedText);
});
