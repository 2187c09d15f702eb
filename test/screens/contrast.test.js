import {StyleSheet} from 'react-native';
import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {darkColors, lightColors, TONES} from 'theme/colors';
import {findHostElements, getLabel} from '../support/queries';
import {renderScreen, SCREENS} from '../support/screenCases';

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG relative luminance of `color`, which is #RRGGBB. */
const computeLuminance = color => {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrastRatio = (...colors) => {
  const luminances = colors.map(color => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

// Negated, so that the NaN of a color in another format also fails.
const hasLowContrast = ({color, backgroundColor}) =>
  !(computeContrastRatio(color, backgroundColor) >= MIN_CONTRAST_RATIO);

/** Returns style `name` of `element` or of its nearest host ancestor with it. */
const findStyleValue = (element, name) =>
  (typeof element.type === 'string' &&
    StyleSheet.flatten(element.props.style)?.[name]) ||
  findStyleValue(element.parent, name);

const listRenderedPairs = () =>
  findHostElements(
    screen.root,
    element =>
      ['Text', 'TextInput'].includes(element.type) &&
      !isHiddenFromAccessibility(element),
  ).flatMap(element =>
    [findStyleValue(element, 'color'), element.props.placeholderTextColor]
      .filter(Boolean)
      .map(color => ({
        text: getLabel(element) ?? String(element.props.children),
        color,
        backgroundColor: findStyleValue(element, 'backgroundColor'),
      })),
  );

// These include the pressed and transient states that no rendered screen has.
const TOKEN_PAIRS = [
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ...['text', 'textMuted', 'accent', 'support', 'objection', 'danger'].flatMap(
    foreground =>
      ['background', 'surface'].map(background => [foreground, background]),
  ),
  ['text', 'surfaceMuted'],
  ['textMuted', 'dangerTint'],
  ['support', 'surfaceSelected'],
  ['objection', 'surfaceSelected'],
  ['onAccent', 'accentFill'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

test('the contrast ratio matches the WCAG reference values', () => {
  expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrastRatio('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (colorScheme, colors) => {
  test('reaches 4.5:1 for every pair of tokens', () => {
    const failingPairs = TOKEN_PAIRS.filter(([foreground, background]) =>
      hasLowContrast({
        color: colors[foreground],
        backgroundColor: colors[background],
      }),
    );

    expect(failingPairs).toEqual([]);
  });

  test.each(SCREENS)(
    'reaches 4.5:1 for every text of $title',
    async screenCase => {
      await renderScreen(screenCase, {colorScheme});

      const pairs = listRenderedPairs();

      expect(pairs.map(pair => pair.color)).toContain(colors.text);
      expect(pairs.filter(hasLowContrast)).toEqual([]);
    },
  );
});
