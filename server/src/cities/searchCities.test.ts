import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { searchCities } from './searchCities';

const searchLabels = (query) => searchCities(query).map(({ label }) => label);

describe.each([
  [
    'case, accents and spaces',
    [
      ['cancun', 'Cancún, Mexico'],
      ['CANCÚN ', 'Cancún, Mexico'],
      ['Cancu\u0301n', 'Cancún, Mexico'],
      ['Cancu\u200bn 🌴\0', 'Cancún, Mexico'],
      ['tromso', 'Tromsø, Norway'],
      ['st. tropez', 'Saint-Tropez, France'],
    ],
  ],
  [
    'islands and resorts',
    [
      ['Bali', 'Bali, Indonesia'],
      ['Waikiki', 'Waikiki, Hawaii, United States'],
      ['Santorini', 'Santorini, Greece'],
      ['Tenerife', 'Tenerife, Spain'],
      ['Ibiza', 'Ibiza, Spain'],
      ['Phuket', 'Phuket, Thailand'],
      ['Maui', 'Maui, Hawaii, United States'],
      ['Crete', 'Crete, Greece'],
    ],
  ],
  [
    'alternate names',
    [
      ['Majorca', 'Mallorca, Spain'],
      ['München', 'Munich, Germany'],
      ['NYC', 'New York City, New York, United States'],
      ['vegas', 'Las Vegas, Nevada, United States'],
      ['東京', 'Tokyo, Japan'],
      ['Пхукет', 'Phuket, Thailand'],
    ],
  ],
  [
    'regions and countries',
    [
      ['Tuscany', 'Florence, Tuscany, Italy'],
      ['Barbados', 'Bridgetown, Barbados'],
      ['The Bahamas', 'Nassau, Bahamas'],
      ['Korea', 'Seoul, South Korea'],
      ['Griechenland', 'Athens, Greece'],
      ['Испания', 'Madrid, Spain'],
    ],
  ],
  [
    'qualifiers',
    [
      ['paris', 'Paris, France'],
      ['paris, tx', 'Paris, Texas, United States'],
      ['paris texas', 'Paris, Texas, United States'],
      ['cartagena spain', 'Cartagena, Spain'],
      ['london uk', 'London, United Kingdom'],
      ['Oia, Santorini', 'Oía, Greece'],
      ['Valencia, Spanien', 'Valencia, Spain'],
      ['Spain, Malaga', 'Málaga, Spain'],
    ],
  ],
  [
    'extra words',
    [
      ['Miami, FL 33139', 'Miami, Florida, United States'],
      ['Cancun hotel zone', 'Cancún, Mexico'],
      ['island of Crete', 'Crete, Greece'],
      ['Gold Coast QLD', 'Gold Coast, Queensland, Australia'],
    ],
  ],
  [
    'prefixes and typos',
    [
      ['barc', 'Barcelona, Spain'],
      ['santori', 'Santorini, Greece'],
      ['barcalona', 'Barcelona, Spain'],
      ['lisbno', 'Lisbon, Portugal'],
      ['Maimi', 'Miami, Florida, United States'],
      ['Kancun', 'Cancún, Mexico'],
      ['Barcalona, Spain', 'Barcelona, Spain'],
      ['Barcelona, Spian', 'Barcelona, Spain'],
    ],
  ],
])('%s', (_kind, cases) => {
  test.each(cases)('"%s" finds %s first', (query, expectedLabel) => {
    expect(searchLabels(query)[0]).toBe(expectedLabel);
  });
});

test('a misspelling that names a suburb also finds the destination', () => {
  expect(searchLabels('Teneriffe')).toContain('Tenerife, Spain');
});

test('a result has the coordinates of its locality', () => {
  expect(searchCities('cancun')[0]).toEqual({ label: 'Cancún, Mexico', lat: 21.17, lon: -86.85 });
});

test('the label of each result finds that result first', () => {
  for (const label of ['springf', 'san j', 'vale', 'newc'].flatMap(searchLabels)) {
    expect(searchLabels(label)[0]).toBe(label);
  }
});

test.each(['', ' ', 'a', '%_*', 'qqqqzzzz'])('"%s" finds nothing', (query) => {
  expect(searchCities(query)).toEqual([]);
});

test('any text gives at most 8 results with distinct labels', () => {
  const queries = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ,]{2,6}$/));
  fc.assert(
    fc.property(queries, (query) => {
      const labels = searchLabels(query);
      expect(labels.length).toBeLessThanOrEqual(8);
      expect(new Set(labels).size).toBe(labels.length);
    }),
    { seed: 1 },
  );
});
