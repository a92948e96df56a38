const DEGREES_PATTERN =
  /^(-)?(\d+(?:\.\d+)?)(?:[°度](?:(\d+(?:\.\d+)?)['′’分](?:(\d+(?:\.\d+)?)(?:′′|''|["”秒])(\d+)?)?)?)?$/;
const HEMISPHERE_PATTERN = /[北南]緯?|[東西]経?|[NESW+]/gi;
const NEGATIVE_HEMISPHERE_PATTERN = /[南西SW]/i;

/** Parses 35.156, 35°09′21″N or 北緯35度9分21秒 into decimal degrees. Returns NaN for other text. */
export function parseCoordinate(text: string): number {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
  const match = DEGREES_PATTERN.exec(normalizedText.replace(HEMISPHERE_PATTERN, ''));
  if (!match) return NaN;

  const [, minusSign, degrees, minutes = '0', seconds = '0', secondFraction] = match;
  const secondCount = Number(secondFraction ? `${seconds}.${secondFraction}` : seconds);
  if (Number(minutes) >= 60 || secondCount >= 60) return NaN;

  const magnitude = Number(degrees) + Number(minutes) / 60 + secondCount / 3600;
  const isNegative = minusSign !== undefined || NEGATIVE_HEMISPHERE_PATTERN.test(normalizedText);
  return Number((isNegative ? -magnitude : magnitude).toFixed(6));
}

/** Splits a pasted pair such as "35.156, 136.139". Returns null unless both halves are valid. */
export function parseCoordinatePair(text: string): { lat: number; lng: number } | null {
  const match = /^\(?(.+?)(?:[,、/;]|(?=[東西])|\s+(?=-?\d+[.°]))(.+?)\)?$/.exec(
    text.normalize('NFKC').trim(),
  );
  // Both halves need a fraction or a unit: "35,156" is one number with a decimal comma.
  if (!match?.[1] || !match[2] || !/[.°度]/.test(match[1])) return null;
  const pair = { lat: parseCoordinate(match[1]), lng: parseCoordinate(match[2]) };
  return Number.isNaN(pair.lat) || Number.isNaN(pair.lng) ? null : pair;
}

export function formatCoordinates(lat: number, lng: number): string {
  return `${Math.abs(lat)}°${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng)}°${lng < 0 ? 'W' : 'E'}`;
}
