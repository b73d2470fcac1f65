import { expect, test } from 'vitest';

import { parseImportArguments } from './parseImportArguments';

test('the source, run and resolution are read', () => {
  expect(parseImportArguments(['gfs', '--run', '2022110706', '--resolution=0p25'])).toEqual({
    sourceLocation: 'gfs',
    runTimeMs: Date.UTC(2022, 10, 7, 6),
    resolution: '0p25',
  });
});

test('there is no default source', () => {
  expect(() => parseImportArguments([])).toThrow(/^usage:/);
});

test.each(['2022110703', '2022023000', '20221107', '2022-11-07', ''])(
  '--run "%s" is refused',
  (run) => {
    expect(() => parseImportArguments(['gfs', '--run', run])).toThrow(/--run must be YYYYMMDDHH/);
  },
);

test('a resolution in degrees is refused with an example', () => {
  expect(() => parseImportArguments(['gfs', '--resolution', '0.5'])).toThrow(/such as 0p25/);
});
