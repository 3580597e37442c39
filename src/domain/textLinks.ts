import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import {
  type CountryCode,
  findPhoneNumbersInText,
  isSupportedCountry,
} from 'libphonenumber-js';
import { find as findUrls } from 'linkifyjs';

export const MAP_URL_PREFIX = 'geo:0,0?q=';

const SAFE_URL_PATTERN = /^(https?|mailto|tel|geo):/i;
const DEFAULT_COUNTRY = 'US';
// The North American numbers that libphonenumber skips: without an area code, or read in another
// country. A range such as "500-1000 mg" is excluded by its unit.
const LOCAL_PHONE_PATTERN =
  /(?:\(\d{3}\) ?|\b\d{3}[ .-]|\b)[2-9]\d{2}-\d{4}\b(?!-| ?(?:mg|mcg|ml|iu|units)\b)/gi;
// libphonenumber reads the digits after such a separator as an extension.
const LIST_SEPARATOR_PATTERN = /[,;](?=\s+\d)/g;

const STREET_TYPES =
  'Street|Avenue|Road|Boulevard|Drive|Lane|Court|Place|Square|Terrace|Parkway|Highway|Circle|Crescent|Close|Trail|Way|St|Ave|Rd|Blvd|Dr|Ln|Ct|Pl|Pkwy|Hwy';
const NAME_WORD = "[A-Z][A-Za-zÀ-ÿ'’-]*";
const STREET = `\\b\\d{1,6}[A-Z]? (?:(?:${NAME_WORD}|[NSEW]\\.|\\d+(?:st|nd|rd|th)) ){1,4}(?:${STREET_TYPES})\\b`;
const UNIT = '\\.?,? (?:(?:Suite|Ste|Apt|Unit|Floor)\\.? |#)[\\w-]+';
const CITY = `\\.?(?:, |,?\\n)${NAME_WORD}(?: ${NAME_WORD}){0,2},? [A-Z]{2}\\b(?: \\d{5}(?:-\\d{4})?)?|, ${NAME_WORD}(?: ${NAME_WORD}){0,2}(?=\\.|$)`;
const ADDRESS_PATTERN = new RegExp(`${STREET}(?:${UNIT})?(?:${CITY})?`, 'gm');

export interface TextSegment {
  text: string;
  url?: string;
}

interface TextLink {
  start: number;
  end: number;
  url: string;
}

function findMatches(
  text: string,
  pattern: RegExp,
  buildUrl: (matchedText: string) => string,
): TextLink[] {
  return [...text.matchAll(pattern)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
    url: buildUrl(match[0]),
  }));
}

function findCountry(timeZone: string): CountryCode {
  const code = rawTimeZones.find(zone =>
    zone.group.includes(timeZone),
  )?.countryCode;
  return code && isSupportedCountry(code) ? code : DEFAULT_COUNTRY;
}

function findLinks(text: string, timeZone: string): TextLink[] {
  return [
    ...findUrls(text, { defaultProtocol: 'https' }).map(
      ({ start, end, href }) => ({ start, end, url: href }),
    ),
    ...findPhoneNumbersInText(text.replace(LIST_SEPARATOR_PATTERN, '\n'), {
      defaultCountry: findCountry(timeZone),
    }).map(({ startsAt, endsAt, number }) => ({
      start: startsAt,
      end: endsAt,
      url: number.getURI(),
    })),
    ...findMatches(
      text,
      LOCAL_PHONE_PATTERN,
      number => `tel:${number.replace(/\D/g, '')}`,
    ),
    ...findMatches(
      text,
      ADDRESS_PATTERN,
      address =>
        MAP_URL_PREFIX + encodeURIComponent(address.replaceAll('\n', ' ')),
    ),
  ]
    .filter(link => SAFE_URL_PATTERN.test(link.url))
    .sort((first, second) => first.start - second.start);
}

/**
 * Splits `text` at its web links, e-mail addresses, phone numbers and street addresses. A number
 * without a country code belongs to the country of `timeZone`.
 */
export function splitLinkedText(text: string, timeZone: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end, url } of findLinks(text, timeZone)) {
    if (start >= offset) {
      segments.push(
        { text: text.slice(offset, start) },
        { text: text.slice(start, end), url },
      );
      offset = end;
    }
  }
  return [...segments, { text: text.slice(offset) }].filter(
    segment => segment.text !== '',
  );
}
