/**
 * Counts a page's calls for a position; call it before the page loads. With `byHand` the browser is never asked, and
 * the page hears only what `report` sends, also on a watch that it has called off.
 */
export async function tapGeolocation(page, { byHand = false } = {}) {
  await page.addInitScript((byHand) => {
    const tap = ((window as any).geolocationTap = { reads: 0, watches: new Set(), listeners: [] });
    const { geolocation } = navigator;
    for (const name of ['getCurrentPosition', 'watchPosition']) {
      const real = geolocation[name].bind(geolocation);
      geolocation[name] = (...given) => {
        tap.reads += 1;
        const id = byHand ? tap.listeners.push(given[0]) : real(...given);
        if (name === 'watchPosition') tap.watches.add(id);
        return id;
      };
    }
    const clearWatch = geolocation.clearWatch.bind(geolocation);
    geolocation.clearWatch = (id) => void (tap.watches.delete(id) && clearWatch(id));
  }, byHand);

  return {
    /** Since the page loaded. A read follows a look at the permission, so this waits out one that is under way. */
    reads: () =>
      page.evaluate(async () => {
        await navigator.permissions.query({ name: 'geolocation' });
        await new Promise((resolve) => setTimeout(resolve));
        return (window as any).geolocationTap.reads;
      }),
    watching: () => page.evaluate(() => (window as any).geolocationTap.watches.size),
    report: ({ lat, lng, ageMs = 0 }) =>
      page.evaluate(
        ({ coords, ageMs }) =>
          (window as any).geolocationTap.listeners.forEach((hear) => hear({ coords, timestamp: Date.now() - ageMs })),
        { coords: { latitude: lat, longitude: lng, accuracy: 8 }, ageMs },
      ),
  };
}

export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
