import {createSnippet} from 'domain/searchText';

const repeatWord = (word, count) => new Array(count).fill(word).join(' ');

test('keeps a short text whole, with its original characters', () => {
  expect(createSnippet('The Café quote', 'cafe')).toEqual({
    before: 'The ',
    match: 'Café',
    after: ' quote',
  });
});

test('collapses whitespace runs', () => {
  expect(createSnippet('a\n\nb  c\td', 'b c')).toEqual({
    before: 'a ',
    match: 'b c',
    after: ' d',
  });
});

test('cuts long context at word boundaries and marks the cuts', () => {
  const context = repeatWord('washer', 40);

  expect(createSnippet(`${context} quote ${context}`, 'quote')).toEqual({
    before: `…${repeatWord('washer', 4)} `,
    match: 'quote',
    after: ` ${repeatWord('washer', 12)}…`,
  });
});

test('adds no ellipsis to context of exactly the maximum length', () => {
  const [before, after] = ['x'.repeat(30), 'y'.repeat(90)];

  expect(createSnippet(`${before}ab${after}`, 'ab')).toEqual({
    before,
    match: 'ab',
    after,
  });
});

test('cuts text without spaces between whole graphemes', () => {
  const context = '👍🏽'.repeat(100);

  expect(createSnippet(`${context} ab ${context}`, 'ab')).toEqual({
    before: `…${'👍🏽'.repeat(29)} `,
    match: 'ab',
    after: ` ${'👍🏽'.repeat(89)}…`,
  });
});

test('returns the start of the text when nothing matches', () => {
  expect(createSnippet(repeatWord('washer', 40), 'quote')).toEqual({
    before: `${repeatWord('washer', 17)}…`,
    match: '',
    after: '',
  });
});

test('returns empty parts for empty text', () => {
  expect(createSnippet('', 'ab')).toEqual({before: '', match: '', after: ''});
});
