const AXIS_NAME_PATTERN = /\b(LAT|LON|LNG)[A-Z]*\.?/g;
const SEPARATOR_PATTERN = /[\s°º˚'′’‘"″”“,;:/()]+/g;
// O is the Spanish letter for west.
const TOKEN_PATTERN = /[-+]?\d+(?:\.\d+)?|[NSEWO]/g;
const LATITUDE_LETTERS = ['N', 'S'];
const NEGATIVE_LETTERS = ['S', 'W', 'O'];
const MINUTES_PER_DEGREE = 60;
const STORED_DECIMAL_COUNT = 5;

const isLetter = (token) => /[A-Z]/.test(token);
const isNumber = (token) => !isLetter(token);
const roundDegrees = (degrees, decimalCount) => Number(degrees.toFixed(decimalCount));

/** Returns the numbers and hemisphere letters of `text`, or null when it holds anything else. */
function listTokens(text) {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  const normalizedText = (hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(AXIS_NAME_PATTERN, ' ')
    .replace(/[−–—-]\s*/g, '-')
    .replace(SEPARATOR_PATTERN, ' ');
  const hasOtherText = normalizedText.replace(TOKEN_PATTERN, '').trim() !== '';
  return hasOtherText ? null : normalizedText.match(TOKEN_PATTERN);
}

/** Returns the count of numbers in the first angle. Two letters delimit the angles. */
function countFirstNumbers(tokens) {
  const letterIndexes = tokens.flatMap((token, index) => (isLetter(token) ? [index] : []));
  if (letterIndexes.length < 2) return tokens.filter(isNumber).length / 2;
  return letterIndexes[0] === 0 ? letterIndexes[1] - 1 : letterIndexes[0];
}

/** Converts degrees, and optional minutes and seconds, to signed degrees. NaN when invalid. */
function parseAngle(parts, letter) {
  const [degrees, ...subdivisions] = parts;
  const isWellFormed =
    parts.length >= 1 &&
    parts.length <= 3 &&
    parts.slice(0, -1).every((part) => !part.includes('.')) &&
    subdivisions.every((part) => /^\d/.test(part) && Number(part) < MINUTES_PER_DEGREE);
  if (!isWellFormed) return NaN;

  const hasMinusSign = degrees.startsWith('-');
  const hasNegativeLetter = NEGATIVE_LETTERS.includes(letter);
  if (hasMinusSign && letter && !hasNegativeLetter) return NaN;

  const magnitude = parts.reduce(
    (sum, part, index) => sum + Math.abs(Number(part)) / MINUTES_PER_DEGREE ** index,
    0,
  );
  return hasMinusSign || hasNegativeLetter ? -magnitude : magnitude;
}

/**
 * Parses decimal degrees, degrees with decimal minutes, or degrees, minutes and seconds.
 * `isHemisphereUnclear` marks a positive longitude without an E: people often omit the W.
 *
 * @returns {{ lat: number, lng: number, isHemisphereUnclear: boolean }
 *   | { problem: 'empty' | 'format' | 'range' }}
 */
export function parseCoordinates(text) {
  if (text.trim() === '') return { problem: 'empty' };

  const tokens = listTokens(text) ?? [];
  const letters = tokens.filter(isLetter);
  const latLetters = letters.filter((letter) => LATITUDE_LETTERS.includes(letter));
  const lngLetters = letters.filter((letter) => !LATITUDE_LETTERS.includes(letter));
  const firstNumberCount = countFirstNumbers(tokens);
  if (latLetters.length > 1 || lngLetters.length > 1 || !Number.isInteger(firstNumberCount)) {
    return { problem: 'format' };
  }

  const numbers = tokens.filter(isNumber);
  const angles = [numbers.slice(0, firstNumberCount), numbers.slice(firstNumberCount)];
  const isLongitudeFirst = letters.length === 2 && letters[0] === lngLetters[0];
  const [latParts, lngParts] = isLongitudeFirst ? angles.reverse() : angles;
  const lat = parseAngle(latParts, latLetters[0]);
  const lng = parseAngle(lngParts, lngLetters[0]);
  if (Number.isNaN(lat) || Number.isNaN(lng)) return { problem: 'format' };
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { problem: 'range' };

  return {
    lat: roundDegrees(lat, STORED_DECIMAL_COUNT),
    lng: roundDegrees(lng, STORED_DECIMAL_COUNT),
    isHemisphereUnclear: lng > 0 && lngLetters.length === 0,
  };
}

/** '44.0582, −121.3153'. An eastern longitude gets an E, so that it parses without a question. */
export function formatCoordinates({ lat, lng }, decimalCount = STORED_DECIMAL_COUNT) {
  const [latText, lngText] = [lat, lng].map((degrees) =>
    String(roundDegrees(degrees, decimalCount)).replace('-', '−'),
  );
  return `${latText}, ${lngText}${lng > 0 ? ' E' : ''}`;
}
