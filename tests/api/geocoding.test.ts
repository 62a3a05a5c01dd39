import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hasSamples, samplePath } from '../support/samples';
import { findZip } from '@/backend/modules/geocoding/gazetteer';
import { geocode } from '@/backend/modules/geocoding/geocode';
import { statesAtEnd } from '@/backend/modules/geocoding/states';
import { toWords } from '@/backend/modules/geocoding/words';
import { distanceM } from '@/domain/geo';

const BOSTON = { lat: 42.36, lng: -71.06 };
const zipAreas = Array.from({ length: 100_000 }, (_, number) => String(number).padStart(5, '0')).flatMap((zip) => {
  const area = findZip(zip);
  return area ? { ...area, zip } : [];
});

const areasByDegree = new Map();
for (const area of zipAreas) {
  for (const degree of [-1, 0, 1].map((step) => Math.round(area.lng) + step)) {
    if (!areasByDegree.has(degree)) areasByDegree.set(degree, []);
    areasByDegree.get(degree).push(area);
  }
}

/** The state of the nearest ZIP area. */
function stateAt(pin) {
  const away = ({ lat, lng }) => (lat - pin.lat) ** 2 + (lng - pin.lng) ** 2;
  return areasByDegree.get(Math.round(pin.lng)).reduce((best, area) => (away(area) < away(best) ? area : best)).state;
}

const variantsOf = (address) => [
  address.toLowerCase(),
  address.toUpperCase(),
  address.replaceAll(',', ' '),
  address.replace(/,\s*/g, '\n'),
  address.replace(/(?<=\s\d{5})$/, '-1234'),
  `  ${address}, USA `,
];

test.each([
  ['3 Pemberton Square, Boston, MA 02108', 'zip', BOSTON],
  ['3 Pemberton Square, Boston, Massachusetts 2108', 'zip', BOSTON],
  ['3 Pemberton Sq Boston MA02108 Apt 4', 'zip', BOSTON],
  ['3 Pemberton Square, Boston, MQ 02108', 'zip', BOSTON],
  ['3 Pemberton Square, 02108', 'zip', BOSTON],
  ['３ Pemberton Square， Boston， ＭＡ ０２１０８', 'zip', BOSTON],
  ['3 Pemberton Square, Boston, Mass.', 'city', BOSTON],
  ['3 Pemberton Square, Boston, MA (rear door)', 'city', BOSTON],
  ['3 Pemberton Square, Boston, MA 90210', 'city', BOSTON],
  ['500 Indiana Ave NW, Washington, D.C.', 'city', { lat: 38.9, lng: -77.03 }],
  ['10 N Tucker Blvd, St. Louis, MO', 'city', { lat: 38.63, lng: -90.2 }],
  ['136 Justice Center Rd, Cañon City, CO', 'city', { lat: 38.44, lng: -105.24 }],
  ['205 Newbury St, Portland, ME', 'city', { lat: 43.66, lng: -70.26 }],
  ['1200 SW 1st Ave, Portland, OR', 'city', { lat: 45.52, lng: -122.68 }],
  ['150 Carlos Chardón St, San Juan, PR 00918', 'zip', { lat: 18.42, lng: -66.06 }],
])('%s gets a pin', (address, precision, place) => {
  const pin = geocode(address);
  expect(pin.precision).toBe(precision);
  expect(distanceM(pin, place)).toBeLessThan(10_000);
  for (const variant of variantsOf(address)) expect(geocode(variant), variant).toEqual(pin);
});

test.each([
  '',
  '12 Elm Street',
  '12 Old Avon Ct',
  '10115 Main Street',
  'PO Box 60637',
  'Springfield',
  '12 Elm St, Nowhereville, MA',
  'Unter den Linden 77, 10117 Berlin',
  'Via del Corso 12, Roma 00186',
  '55 Rue du Faubourg Saint-Honoré, 75008 Paris, France',
  '55 Rue du Faubourg Saint-Honoré, Paris 75008',
  '10 Downing Street, London SW1A 2AA',
  '361 University Ave, Toronto, ON M5G 1T3',
  '東京都千代田区霞が関1-1-4',
])('"%s" gets no pin', (address) => expect(geocode(address)).toBeNull());

test('any ZIP after its own state gets that area, however it is written', () => {
  fc.assert(
    fc.property(fc.nat(zipAreas.length - 1), fc.integer({ min: 1, max: 99_999 }), (index, house) => {
      const { zip, state, town, lat, lng } = zipAreas[index];
      const address = `${house} Main St, ${town}, ${state} ${zip}`;
      for (const written of [address, ...variantsOf(address)])
        expect(geocode(written), written).toEqual({ lat, lng, precision: 'zip' });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a ZIP from elsewhere never moves an address out of the state that it names', () => {
  fc.assert(
    fc.property(fc.nat(zipAreas.length - 1), (index) => {
      const pin = geocode(`1 Court St, Springfield, IL ${zipAreas[index].zip}`);
      expect(stateAt(pin)).toBe('IL');
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('any text gives a real point or nothing', () => {
  const pieces = [
    'MA',
    'NE',
    'Ct',
    'New',
    'York',
    'USA',
    'Apt',
    '#',
    '02108',
    '-1234',
    ',',
    '\n',
    '(',
    ')',
    '\t',
    'constructor',
    '__proto__',
    '\0',
    '\ud800',
    'zzzzzz',
  ];
  const jumble = fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((words) => words.join(' '));
  const flood = fc.constantFrom(...pieces).map((piece) => `${piece} `.repeat(5000));
  fc.assert(
    fc.property(
      fc.oneof(
        { arbitrary: jumble, weight: 30 },
        { arbitrary: fc.string({ unit: 'binary', maxLength: 80 }), weight: 10 },
        flood,
      ),
      (text) => {
        const pin = geocode(text);
        return (
          pin === null || (Math.abs(pin.lat) <= 90 && Math.abs(pin.lng) <= 180 && (pin.lat !== 0 || pin.lng !== 0))
        );
      },
    ),
    { seed: 3, numRuns: 4000 },
  );
});

describe.skipIf(!hasSamples)('published addresses', () => {
  const read = (name) => readFileSync(samplePath(`addresses/${name}`), 'utf8');
  const rowsOf = (name) =>
    read(name)
      .trim()
      .split(/\r?\n/)
      .slice(1)
      .map((line) => {
        const cells = line.split(/,(?=(?:[^"]*"[^"]*")*[^"]*$)/).map((cell) => cell.replace(/^"|"$/g, ''));
        const [, street, unit, city, state, zip, lat, lng] = cells;
        const text = [street, unit, city, `${state} ${zip}`.trim()].filter(Boolean).join(', ');
        return { text, state, zip, truth: lat ? { lat: Number(lat), lng: Number(lng) } : null };
      });
  const messyRows = () =>
    JSON.parse(read('test-messy-usaddress.json')).map(({ text, labels }) => ({
      text,
      state: statesAtEnd(toWords(labels.StateName ?? ''))[0]?.state,
      zip: labels.ZipCode,
      streetAlone: !labels.ZipCode && !labels.PlaceName && !labels.StateName,
    }));

  test('99% of those with a ZIP get a pin, near the door and in the right state', async ({ annotate }) => {
    const published = [...rowsOf('test-ma-courts.csv'), ...rowsOf('test-district-offices.csv'), ...messyRows()];
    const rows = published.map((row) => ({ ...row, pin: geocode(row.text) }));
    const withZip = rows.filter(({ zip }) => zip);
    const pinned = withZip.filter(({ pin }) => pin);
    const errorsM = pinned.flatMap(({ pin, truth }) => (truth ? distanceM(pin, truth) : [])).sort((a, b) => a - b);
    const medianM = errorsM[errorsM.length >> 1];
    await annotate(`${pinned.length} of ${withZip.length} pinned; median error ${medianM.toFixed(0)} m`);

    expect.soft(pinned.length / withZip.length).toBeGreaterThanOrEqual(0.99);
    expect.soft(medianM).toBeLessThan(2500);
    const strays = rows.filter(({ pin, state }) => pin && state && stateAt(pin) !== state);
    expect.soft(strays.map(({ text }) => text)).toEqual([]);
    const moved = pinned.flatMap(({ text, pin }) =>
      variantsOf(text).filter((variant) => JSON.stringify(geocode(variant)) !== JSON.stringify(pin)),
    );
    expect(moved).toEqual([]);
  });

  test('a street alone gets no pin', () => {
    const streets = messyRows().filter(({ streetAlone }) => streetAlone);
    expect(streets.length).toBeGreaterThan(100);
    expect(streets.filter(({ text }) => geocode(text)).map(({ text }) => text)).toEqual([]);
  });
});
