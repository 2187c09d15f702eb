import {cleanText, countCodePoints} from './schemas';

export const MIN_QUERY_LENGTH = 2;

const SNIPPET_LENGTH_BEFORE = 30;
const SNIPPET_LENGTH_AFTER = 90;
const ELLIPSIS = '…';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// Does not match a single space, so most text needs no replacement.
const WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

// Accents, then Hebrew and Arabic vowel marks. Other combining marks stay:
// they distinguish words in Japanese, Thai and the Indic scripts.
const ACCENT_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670]/g;

/** Lowercase letters that NFD does not decompose, and curly quotes. */
const REPLACEMENTS = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  '‛': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‟': '"',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

// A flag or one code point, followed by its combining marks, Hangul vowel and
// final jamo, skin tones and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME_PATTERN =
  /(?:\p{Regional_Indicator}{2}|[^])(?:\p{M}|[\u1160-\u11ff]|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}?)*/gu;

const collapseWhitespace = text => text.replace(WHITESPACE_PATTERN, ' ');

const splitGraphemes = text => text.match(GRAPHEME_PATTERN) ?? [];

/**
 * Returns `text` without case, accents and whitespace runs. The database
 * stores this form, so a change here requires a migration.
 */
export const normalizeSearchText = text => {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) {
    return collapseWhitespace(lowercaseText);
  }
  const foldedText = lowercaseText
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
  return collapseWhitespace(foldedText).normalize('NFC');
};

export const normalizeQuery = query =>
  normalizeSearchText(cleanText(query)).trim();

export const isSearchableQuery = query =>
  countCodePoints(normalizeQuery(query)) >= MIN_QUERY_LENGTH;

/**
 * Returns the smallest number of leading `graphemes` whose normalized length
 * exceeds `normalizedIndex`. Binary search: that length never decreases.
 */
const countGraphemesThrough = (graphemes, normalizedIndex) => {
  let lowerCount = 1;
  let upperCount = graphemes.length;
  while (lowerCount < upperCount) {
    const middleCount = Math.floor((lowerCount + upperCount) / 2);
    const prefix = graphemes.slice(0, middleCount).join('');
    if (normalizeSearchText(prefix).length > normalizedIndex) {
      upperCount = middleCount;
    } else {
      lowerCount = middleCount + 1;
    }
  }
  return lowerCount;
};

/**
 * Returns the first match of `query` as `{startIndex, endIndex}` in `text`,
 * `endIndex` exclusive, or null. The range consists of whole graphemes.
 */
export const findMatchRange = (text, query) => {
  const normalizedQuery = normalizeQuery(query);
  const firstIndex = normalizeSearchText(text).indexOf(normalizedQuery);
  if (firstIndex === -1 || !isSearchableQuery(query)) {
    return null;
  }
  const lastIndex = firstIndex + normalizedQuery.length - 1;
  const graphemes = splitGraphemes(text);
  const getPrefixLength = count => graphemes.slice(0, count).join('').length;
  return {
    startIndex: getPrefixLength(
      countGraphemesThrough(graphemes, firstIndex) - 1,
    ),
    endIndex: getPrefixLength(countGraphemesThrough(graphemes, lastIndex)),
  };
};

/**
 * Returns at most `maxLength` leading `graphemes`, then an ellipsis if any
 * were dropped. Cuts at a space unless that loses over half of `maxLength`.
 */
const truncateGraphemes = (graphemes, maxLength) => {
  if (graphemes.length <= maxLength) {
    return graphemes;
  }
  const spaceIndex = graphemes.lastIndexOf(' ', maxLength);
  const keptLength = spaceIndex >= maxLength / 2 ? spaceIndex : maxLength;
  return [...graphemes.slice(0, keptLength), ELLIPSIS];
};

const truncateEnd = (text, maxLength) =>
  truncateGraphemes(splitGraphemes(text), maxLength).join('');

const truncateStart = (text, maxLength) =>
  truncateGraphemes(splitGraphemes(text).reverse(), maxLength)
    .reverse()
    .join('');

/**
 * Returns the first match of `query` with its context, on one line, as
 * `{before, match, after}`. Without a match, `before` is the start of `text`.
 */
export const createSnippet = (text, query) => {
  const line = collapseWhitespace(text).trim();
  const range = findMatchRange(line, query);
  if (range === null) {
    const maxLength = SNIPPET_LENGTH_BEFORE + SNIPPET_LENGTH_AFTER;
    return {before: truncateEnd(line, maxLength), match: '', after: ''};
  }
  const {startIndex, endIndex} = range;
  return {
    before: truncateStart(line.slice(0, startIndex), SNIPPET_LENGTH_BEFORE),
    match: line.slice(startIndex, endIndex),
    after: truncateEnd(line.slice(endIndex), SNIPPET_LENGTH_AFTER),
  };
};
