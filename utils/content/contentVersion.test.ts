import { isLaterVersion } from './contentVersion';

test.each([
  ['1.10', '1.9', true],
  ['1.9', '1.10', false],
  ['2', '1.99', true],
  ['1.0.1', '1', true],
  ['1.0', '1', false],
  ['1.2', '1.2', false],
])('Version %s is later than %s: %s', (version, than, later) => {
  expect(isLaterVersion(version, than)).toBe(later);
});
