import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { canonicalJson } from '@/domain/canonical';
import { typedPoint } from '@/domain/coordinates';
import { distanceM, formatPoint } from '@/domain/geo';
import { formatDistance, formatRoughDistance, unitFor } from '@/services/location/distance';

describe('typed coordinates', () => {
  test.each([
    ' 42.35945,-71.06144\n',
    '(42.35945, −71.06144)',
    '42.35945\t-71.06144',
    '42,35945; -71,06144',
    '42,35945, -71,06144',
    'Lat: 42.35945 Long: -71.06144',
    '\u200e42.35945° N, 71.06144° W',
    '71.06144w 42.35945n',
    `42°21'34.02"N 71°03'41.18"W`,
    '42° 21′ 34.02″ N, 71° 3′ 41.18″ W',
    `N 42° 21.567' W 71° 3.6864'`,
    'geo:42.35945,-71.06144;u=8',
    'https://www.google.com/maps/place/Court/@42.3,-71.1,17z/data=!4m6!3m5!8m2!3d42.35945!4d-71.06144!16s',
    'https://www.google.com/maps/search/?api=1&query=42.35945%2C-71.06144',
    'Dropped pin https://maps.apple.com/?ll=42.35945,-71.06144&q=Pin',
    'https://www.openstreetmap.org/?mlat=42.35945&mlon=-71.06144#map=19/42.3/-71.0',
  ])('%j is the courthouse', (text) => expect(formatPoint(typedPoint.parse(text))).toBe('42.35945, -71.06144'));

  test.each([
    ['', /latitude, then longitude/],
    ['42.35945', /latitude, then longitude/],
    ['42,35', /latitude, then longitude/],
    ['3 Pemberton Square', /latitude, then longitude/],
    ['42.1 N, 71.1 S', /latitude, then longitude/],
    [`42°61'N 71°03'W`, /latitude, then longitude/],
    ['-118.24368, 34.05223', /Latitude is from -90 to 90/],
    ['42.1, 181.0', /Longitude is from -180 to 180/],
    ['https://maps.app.goo.gl/abc123', /link holds no coordinates/],
  ])('%j is refused, with the cause', (text, cause) =>
    expect(typedPoint.safeParse(text).error.issues[0].message).toMatch(cause),
  );

  test('any place that the app prints reads back, and no text gives a place off the globe', () => {
    const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
    const readsBack = (point) => distanceM(point, typedPoint.parse(formatPoint(point))) < 1;
    fc.assert(fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), readsBack), { seed: 5 });

    const nearly = fc.string({ unit: fc.constantFrom(...`4.,- °'"NW`, '42.5', ' 171.5', '99') });
    const staysOnGlobe = (text) => {
      const { lat = 0, lng = 0 } = typedPoint.safeParse(text).data ?? {};
      return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    };
    fc.assert(fc.property(nearly, staysOnGlobe), { seed: 5, numRuns: 2000 });
  });
});

describe('distance', () => {
  test('is along a great circle, also across the date line', () => {
    expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
    expect(distanceM({ lat: 89, lng: 0 }, { lat: 89, lng: 180 })).toBeCloseTo(222_390, 0);
  });

  test.each([
    [{ measurementSystem: 'us', regionCode: 'DE' }, 2000, '1.2 mi'],
    [{ measurementSystem: 'metric', regionCode: 'US' }, 2000, '2.0 km'],
    [{ regionCode: 'US', languageCode: 'es' }, 4_329_000, '2,690 mi'],
    [{ regionCode: 'CA', languageCode: 'en' }, 12, '12 m'],
    [{ languageCode: 'en' }, 12, '39 ft'],
  ])('follows the locale %j', (locale: any, metres, words) =>
    expect(formatDistance(metres, unitFor(locale))).toBe(words),
  );
});

test('canonical JSON is one text for one value, however its keys were ordered', () => {
  expect(canonicalJson({ b: [1e21, -0, 'é\n'], a: { 10: null, 9: true }, c: undefined })).toBe(
    '{"a":{"10":null,"9":true},"b":[1e+21,0,"é\\n"]}',
  );
  const isStable = (object) => {
    const text = canonicalJson(object);
    return canonicalJson(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())) === text;
  };
  fc.assert(fc.property(fc.dictionary(fc.string(), fc.jsonValue()), isStable), { seed: 5 });
});

test.each([
  [124, 'mi', '< 1 mi'],
  [1200, 'mi', '< 1 mi'],
  [1200, 'km', '~1.2 km'],
] as const)('%d m to an approximate pin, in %s, reads %s', (metres, unit, text) => {
  expect(formatRoughDistance(metres, unit)).toBe(text);
});
