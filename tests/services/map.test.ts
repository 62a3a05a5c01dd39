import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { clusterPins } from '@/utils/clusters';
import { directionsLink } from '@/utils/directions';
import { boundsOf, cameraFraming, zoomShowing } from '@/utils/mapCamera';
import { scriptDelivering } from '@/utils/pageBridge';

fc.configureGlobal({ seed: 6, numRuns: 100 });

const PHONE = { width: 390, height: 700 };
const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const places = fc.array(fc.record({ lat: degrees(25, 49), lng: degrees(-124, -67) }), { minLength: 1, maxLength: 60 });
const pinsAt = (points) => points.map((point, at) => ({ ...point, id: `job ${at}` }));

test('a framing shows every point', () => {
  fc.assert(
    fc.property(places, fc.nat(250), fc.nat(100), (points, top, bottom) => {
      const camera = cameraFraming(points, PHONE, { top, bottom }, 11);
      const [west, south, east, north] = boundsOf(camera, PHONE);
      expect(points.filter(({ lat, lng }) => lat < south || lat > north || lng < west || lng > east)).toEqual([]);
      expect(camera.zoom).toBeLessThanOrEqual(11);
      expect(zoomShowing(east - west, PHONE.width)).toBeCloseTo(camera.zoom);
    }),
  );
});

describe('clusters', () => {
  test('hold each job once, at any zoom', () => {
    fc.assert(
      fc.property(places, degrees(0, 15), (points, zoom) => {
        const pins = pinsAt([...points, points[0]]);
        const groups = clusterPins(pins)([-180, -85, 180, 85], zoom);
        const ids = (jobs) => jobs.map(({ id }) => id).sort();
        expect(ids(groups.flatMap(({ jobs }) => jobs))).toEqual(ids(pins));
      }),
    );
  });

  test('come apart on zooming, unless their jobs share a point', () => {
    const boston = { lat: 42.3576, lng: -71.0684 };
    const groupsIn = clusterPins(pinsAt([boston, { lat: 42.25, lng: -71 }, boston]));
    const [all] = groupsIn([-72, 42, -70, 43], 5);
    expect(all.jobs.map(({ id }) => id)).toEqual(['job 0', 'job 1', 'job 2']);
    const parted = groupsIn([-72, 42, -70, 43], all.partsAt);
    expect(parted.map(({ jobs, partsAt }) => [jobs.length, partsAt]).sort()).toEqual([
      [1, null],
      [2, null],
    ]);
  });
});

describe('Navigate', () => {
  const job = { address: '5 A&B St #2\nBoston, MA', lat: 42.5, lng: -71.25 };
  const text = '5%20A%26B%20St%20%232%2C%20Boston%2C%20MA';
  test.each([
    [{ pinPrecision: 'manual' }, 'geo:42.5,-71.25?q=42.5,-71.25', 'daddr=42.5,-71.25'],
    [{ pinPrecision: 'zip' }, `geo:42.5,-71.25?q=${text}`, `q=${text}&sll=42.5,-71.25`],
    [{ pinPrecision: null, lat: null, lng: null }, `geo:0,0?q=${text}`, `q=${text}`],
  ])('hands over %j', (pin: any, geo, apple) => {
    expect(directionsLink({ ...job, ...pin }, 'geo')).toBe(geo);
    expect(directionsLink({ ...job, ...pin }, 'apple')).toBe(`https://maps.apple.com/?${apple}`);
  });
});

test('any text reaches a WebView as the same text', () => {
  const awkward = fc.constantFrom('"', "'", '\\', '`', '${1}', '</script>', '\u2028', '\n', '\0', '😀', '\ud800', ');');
  fc.assert(
    fc.property(fc.string({ unit: awkward }), (label) => {
      const received = [];
      new Function('receiveFromApp', scriptDelivering({ label }))((json) => received.push(JSON.parse(json)));
      expect(received).toEqual([{ label }]);
    }),
  );
});
