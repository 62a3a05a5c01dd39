const formatters = new Map<string, Intl.DateTimeFormat>();

const STYLES = {
  day: { year: 'numeric', month: '2-digit', day: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** Hermes refuses some valid zone names. Those are shown in UTC, and labelled so. */
function formatter(style: keyof typeof STYLES, zone: string): Intl.DateTimeFormat {
  // A device names its own zone, and each name is valid in countless mixes of letter case.
  const key = `${style} ${zone.toLowerCase()}`;
  let made = formatters.get(key);
  if (!made) {
    made = new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZone: isTimeZone(zone) ? zone : 'UTC' });
    formatters.set(key, made);
  }
  return made;
}

/** The calendar day (YYYY-MM-DD) on which a moment falls in a zone. A value that is already a day stays as it is. */
export function dayIn(zone: string, moment: string | number | Date): string {
  if (typeof moment === 'string' && moment.length === 10) return moment;
  const [month, date, year = ''] = formatter('day', zone).format(new Date(moment)).split('/');
  return `${year.padStart(4, '0')}-${month}-${date}`;
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);
}

/** "Jan 6, 2027" */
export function formatDay(day: string): string {
  return formatter('date', 'UTC').format(new Date(day));
}

/** "3:04 PM EST" */
export function formatTime(moment: string, zone: string): string {
  return formatter('time', zone).format(new Date(moment)).replace(/\s/g, ' ');
}

/** "Jan 6, 2027, 3:04 PM EST" */
export function formatMoment(moment: string, zone: string): string {
  return `${formatter('date', zone).format(new Date(moment))}, ${formatTime(moment, zone)}`;
}

/** "just now", "5 min ago", "3 h ago", "2 d ago" */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  return minutes < 1440 ? `${Math.floor(minutes / 60)} h ago` : `${Math.floor(minutes / 1440)} d ago`;
}
