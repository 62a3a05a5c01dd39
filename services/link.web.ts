import type { Link } from './link.types';

function listen(target: EventTarget, events: string[], listener: (event: Event) => void): () => void {
  for (const name of events) target.addEventListener(name, listener);
  return () => events.forEach((name) => target.removeEventListener(name, listener));
}

export const link: Link = {
  // In Chromium netinfo watches only `navigator.connection`, which misses some of these.
  onChange: (listener) => listen(window, ['online', 'offline'], ({ type }) => listener(type === 'online')),
  onVisibility: (listener) => listen(document, ['visibilitychange'], () => listener(!document.hidden)),
};
