import { getInitials, getShortName } from './names';

test.each([
  ['Tomás de Ferreira', 'TF'],
  ['quentin', 'Q'],
  ['Mum 💛', 'M'],
  ['💛', '💛'],
  ['山田 花子', '山'],
  ['ليلى حسن', 'ل'],
])('getInitials of "%s" is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['Mei Lin', null, 'Mei'],
  ['Beatriz Costa', 'Bia', 'Bia'],
  ['Dr. Okafor', null, 'Dr. Okafor'],
])('getShortName of "%s" with nickname %s is "%s"', (name, nickname, expected) => {
  expect(getShortName({ name, nickname })).toBe(expected);
});
