import type { Coordinates } from '@/services/location';

import { removeInvisibleCharacters } from './text';

const DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const LAT = `(?<lat>${DECIMAL})`;
const LON = `(?<lon>${DECIMAL})`;

/** In order of priority: a link's marker precedes the centre of its viewport. */
const LINK_PATTERNS = [
  `.*!3d${LAT}!4d${LON}`,
  `[?&]mlat=${LAT}&mlon=${LON}`,
  String.raw`yandex\..*[?&](?:pt|ll)=${LON},${LAT}`,
  `[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?${LAT},[ +]*${LON}`,
  `(?:geo:|/@|/place/|/search/)${LAT},[ +]*${LON}`,
  String.raw`#map=[\d.]+/${LAT}/${LON}`,
  `[?&]cp=${LAT}~${LON}`,
].map((source) => new RegExp(source, 'i'));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
// Degrees, optionally followed by minutes and seconds.
const ANGLE = `${NUMBER}(?: [0-5]?\\d(?:\\.\\d+)?){0,2}`;

/** These match the result of `normalizeTypedCoordinates`. */
const TYPED_PATTERNS = [
  `^${LAT} ${LON}$`,
  `^LAT(?:ITUDE)? ${LAT} (?:LNG|LON|LONG|LONGITUDE) ${LON}$`,
  `^(?<lat>${ANGLE} ?[NS]) ?(?<lon>${ANGLE} ?[EW])$`,
  `^(?<lon>${ANGLE} ?[EW]) ?(?<lat>${ANGLE} ?[NS])$`,
  `^(?<lat>[NS] ?${ANGLE}) ?(?<lon>[EW] ?${ANGLE})$`,
].map((source) => new RegExp(source));

export function containsLink(text: string): boolean {
  return /geo:|\.[a-z]{2,}\//i.test(text);
}

function decodeLinkSeparators(link: string): string {
  return link.replace(/%(?:2C|20|2B|7E)/gi, decodeURIComponent);
}

/** Returns upper-case words and numbers with decimal points, separated by single spaces. */
function normalizeTypedCoordinates(text: string): string {
  const withDecimalPoints = text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
  return withDecimalPoints
    .replace(/[−–]/g, '-')
    .replace(/[\s,;:/()[\]°º'"′″’”]+/g, ' ')
    .trim()
    .toUpperCase();
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = text.match(/[\d.]+/g)?.map(Number) ?? [];
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function matchCoordinates(text: string, patterns: RegExp[]): Coordinates | null {
  const groups = patterns.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!groups?.lat || !groups.lon) {
    return null;
  }
  const lat = parseAngle(groups.lat);
  const lon = parseAngle(groups.lon);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link that contains them. */
export function parseCoordinates(pastedText: string): Coordinates | null {
  const text = removeInvisibleCharacters(pastedText.replace(/\s/g, ' '));
  return containsLink(text)
    ? matchCoordinates(decodeLinkSeparators(text), LINK_PATTERNS)
    : matchCoordinates(normalizeTypedCoordinates(text), TYPED_PATTERNS);
}

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}
