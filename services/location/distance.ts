const MILE_REGIONS = ['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP'];
const METRES = { mi: 1609.344, km: 1000 };

export type DistanceUnit = keyof typeof METRES;

/** A browser gives no measurement system, so there the region decides. Plain "en" counts as American. */
export function unitFor(locale: {
  measurementSystem: string | null;
  regionCode: string | null;
  languageCode: string | null;
}): DistanceUnit {
  if (locale.measurementSystem) return locale.measurementSystem === 'metric' ? 'km' : 'mi';
  const inMiles = locale.regionCode ? MILE_REGIONS.includes(locale.regionCode) : locale.languageCode === 'en';
  return inMiles ? 'mi' : 'km';
}

/** "1.2 mi", "2,690 mi"; and under a tenth of the unit, "40 ft" or "12 m". */
export function formatDistance(metres: number, unit: DistanceUnit): string {
  const amount = metres / METRES[unit];
  if (amount < 0.1) return unit === 'km' ? `${Math.round(metres)} m` : `${Math.round(metres / 0.3048)} ft`;
  return `${amount < 9.95 ? amount.toFixed(1) : Math.round(amount).toLocaleString('en-US')} ${unit}`;
}

/** To the middle of a ZIP area or town, which says nothing of the last mile: "~3.4 mi", "< 1 mi". */
export function formatRoughDistance(metres: number, unit: DistanceUnit): string {
  return metres < METRES[unit] ? `< 1 ${unit}` : `~${formatDistance(metres, unit)}`;
}
