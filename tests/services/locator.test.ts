import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { locatorWorld, pass } from '../support/locatorWorld';
import { attemptInput } from '@/domain/capture';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function opened(device?) {
  const world = locatorWorld(device);
  const close = world.locator.open();
  await pass();
  return Object.assign(world, { close });
}

describe('a search', () => {
  test('improves a poor fix, and turns the sensor off once it has an exact one', async () => {
    const { report, state, watches } = await opened();
    expect(state().phase).toBe('locating');
    report({ accuracyM: 900 });
    report({ accuracyM: 1400 });
    expect(state()).toMatchObject({ fix: { accuracyM: 900 }, improving: true });
    report({ accuracyM: 12 });
    expect(state()).toMatchObject({ fix: { accuracyM: 12 }, improving: false });
    expect(watches.size).toBe(0);
  });

  test('takes no cached or impossible reading, however often it comes, and ends after 15 s', async () => {
    const { report, state, watches } = await opened({ hasOwnClock: true });
    for (let second = 0; second < 15; second++) {
      expect(state().phase).toBe('locating');
      report({ ageMs: 600_000 + second * 1000 });
      report({ accuracyM: -1 });
      report({ lat: NaN });
      await pass(1000);
    }
    expect([state(), watches.size]).toMatchObject([{ cause: 'timedOut' }, 0]);
  });

  test('lets a browser’s older answer stand only until a live one comes, however much vaguer', async () => {
    const { report, state } = await opened({ maxAgeMs: 120_000 });
    report({ lat: 40, accuracyM: 5, ageMs: 90_000 });
    expect(state()).toMatchObject({ fix: { lat: 40 }, improving: true });
    report({ lat: 41, accuracyM: 60 });
    report({ lat: 40, accuracyM: 5, ageMs: 90_000 });
    expect(state()).toMatchObject({ fix: { lat: 41 } });
  });

  test('takes live readings that carry the satellites’ time when the device’s clock is two hours off', async () => {
    const { report, locator } = await opened({ hasOwnClock: true });
    report({ ageMs: 7_200_000 });
    await pass(1000);
    report({ ageMs: 7_200_000 });
    expect(locator.mark().position).toMatchObject({ lat: 42, fixAt: new Date(Date.now() - 7_200_000).toISOString() });
  });

  test('asks the system only after the explanation, and still locates someone who is slow to answer', async () => {
    const { locator, state, prompts, answer, setForeground, report } = await opened({ permission: 'undetermined' });
    expect([state().phase, prompts.length]).toEqual(['asking', 0]);
    locator.retry();
    await pass();
    const early = locator.mark();
    setForeground(false);
    await pass(40_000);
    answer('granted');
    await pass();
    setForeground(true);
    await pass();
    report();
    expect(early.position).toMatchObject({ noLocationCause: 'timedOut' });
    expect(locator.mark('form').position).toMatchObject({ lat: 42 });
  });
});

describe('a capture', () => {
  test('saved before the first fix gets it after the form has closed, and never a later one', async () => {
    const { locator, close, report, watches } = await opened();
    const moment = locator.mark('form');
    close();
    await pass(4000);
    report({ accuracyM: 60 });
    report({ lat: 43 });
    expect(await moment.settled).toMatchObject({ lat: 42, accuracyM: 60 });
    expect([Date.now() - Date.parse(moment.at), watches.size]).toEqual([4000, 0]);
  });

  test.each([
    ['denied', { permission: 'denied' }],
    ['denied', { permission: 'blocked' }],
    ['denied', { permission: 'undetermined' }],
    ['servicesOff', { servicesOn: false, permission: 'blocked' }],
    ['timedOut', { permission: 'silent' }],
  ])('with no fix says %s for %j, with the explanation', async (noLocationCause, device) => {
    const { locator } = await opened(device);
    locator.explain('Basement flat');
    const moment = locator.mark('form');
    await pass(15_000);
    expect(moment.position).toEqual({ noLocationCause, noLocationNote: 'Basement flat' });
  });

  test('in a camera left open has a fix of its own, or none', async () => {
    const { locator, report } = await opened();
    report({ lat: 40 });
    await pass(60_000);
    const shots = [];
    for (const lat of [null, 41, 42]) {
      shots.push(locator.mark());
      await pass();
      if (lat) report({ lat });
      else await pass(15_000);
    }
    expect(shots.map(({ position }) => position.lat ?? position.noLocationCause)).toEqual(['timedOut', 41, 42]);
  });

  test.each([
    ['a good fix elsewhere', { lat: 42.001, accuracyM: 30 }, 42.001],
    ['a poor fix that rules the first out', { lat: 42.1, accuracyM: 1400 }, 42.1],
    ['a poor fix that holds the first', { lat: 42.001, accuracyM: 1400 }, 42],
    ['nothing', { lat: NaN }, 42],
  ])('on a form filled in for a minute searches again, and weighs %s', async (_, reading, lat) => {
    const { locator, report } = await opened();
    report();
    await pass(60_000);
    const moment = locator.mark('form');
    await pass();
    report(reading);
    await pass(15_000);
    expect(moment.position.lat).toBe(lat);
  });

  test('handed over by a picker just before the app is back gets its position', async () => {
    const { locator, setForeground, report, watches } = await opened();
    setForeground(false);
    const moment = locator.mark();
    await pass(50);
    expect(watches.size).toBe(0);
    setForeground(true);
    await pass();
    report();
    expect(moment.position.lat).toBe(42);
  });
});

test('whatever happens, in whatever order, the sensor is on only for a capture and each capture is sealed once, in time', async () => {
  const permission = fc.constantFrom('granted', 'approximate', 'denied', 'blocked', 'undetermined');
  const step = fc.oneof(
    fc.tuple(fc.constantFrom('toggleForm', 'retry', 'skip', 'breakDown', 'toggleForeground')),
    fc.tuple(fc.constant('mark'), fc.constantFrom('shot', 'form')),
    fc.tuple(fc.constant('answer'), permission),
    fc.tuple(fc.constantFrom('wait', 'wait', 'sleep'), fc.constantFrom(1, 5000, 14_999, 15_000, 31_000, 600_000)),
    fc.tuple(
      fc.constant('report'),
      fc.record({ accuracyM: fc.constantFrom(5, 60, 3000, null, -1), ageMs: fc.constantFrom(0, 0, 600_000) }),
    ),
  );
  const device = fc.record({ permission: fc.oneof(fc.constant('granted'), permission, fc.constant('silent')) });

  const holds = fc.asyncProperty(device, fc.array(step, { maxLength: 40, size: 'max' }), async (given, steps) => {
    const world = await opened(given);
    const { locator, watches } = world;
    const captures = [];
    const readings = new Map();
    let close = world.close;
    let asked = false;

    const actions = {
      ...locator,
      ...world,
      wait: pass,
      // The clock moves on and timers do not.
      sleep: (ms) => vi.setSystemTime(Date.now() + ms),
      retry: () => void ((asked = true) && locator.retry()),
      toggleForm: () => (close = close ? close() : locator.open()),
      // Under the system's own prompt Android says "background" of an app that is on screen.
      toggleForeground: () => world.prompts.length === 0 && world.setForeground(!world.inForeground),
      mark: (use) => captures.push({ use, moment: locator.mark(use), since: performance.now() }),
      report(reading) {
        const lat = readings.size / 1e6;
        readings.set(lat, { ...reading, givenAt: Date.now() });
        world.report({ ...reading, lat });
      },
    };

    function check(capture) {
      const { at, position } = capture.moment;
      if (!position) return expect(performance.now() - capture.since).toBeLessThan(15_000);
      if (capture.sealed) return expect(JSON.stringify(position)).toBe(capture.sealed);
      capture.sealed = JSON.stringify(position);
      attemptInput.parse({ ...position, at, outcome: 'other' });
      if (position.noLocationCause) return expect(position.lat).toBeUndefined();
      const { accuracyM, ageMs, givenAt } = readings.get(position.lat);
      expect([position.accuracyM, ageMs]).toEqual([accuracyM, 0]);
      expect(givenAt - Date.parse(at)).toBeLessThanOrEqual(15_000);
      expect(Date.parse(at) - givenAt).toBeLessThanOrEqual(capture.use === 'shot' ? 30_000 : 120_000);
    }

    for (const [name, detail] of steps) {
      await actions[name](detail);
      await pass();
      captures.forEach(check);
      const waiting = captures.filter(({ sealed }) => !sealed).length;
      const mayRead = world.inForeground && (close || waiting > 0);
      expect(watches.size).toBeLessThanOrEqual(mayRead ? 1 : 0);
      for (const { since } of watches) expect(performance.now() - since).toBeLessThan(15_000);
      expect([world.state().waiting, asked || world.prompts.length === 0]).toEqual([waiting, true]);
    }

    close?.();
    await pass(15_000);
    expect([watches.size, world.listeners.size, vi.getTimerCount()]).toEqual([0, 0, 0]);
    for (const { moment } of captures) expect(await moment.settled).toBe(moment.position);
  });
  await fc.assert(holds, { seed: 5, numRuns: 500 });
});
