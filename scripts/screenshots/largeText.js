/**
 * Runs in the page. Adds a style sheet that multiplies font sizes and line
 * heights by `scale`, including those of rows that render later.
 */
const addScaledStyleSheet = scale => {
  const PROPERTIES = ['font-size', 'line-height'];
  const MAX_SIZE = 64;
  // Icon glyphs keep their size on a phone.
  const NOT_ICON = ':not([style*="MaterialDesignIcons"])';

  const createRule = (selector, property, size) =>
    `${selector}${NOT_ICON} {${property}: ${size * scale}px !important}`;

  const existingRules = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSStyleRule);
  const classRules = PROPERTIES.flatMap(property =>
    existingRules
      .filter(rule => rule.style[property].endsWith('px'))
      .map(rule =>
        createRule(
          rule.selectorText,
          property,
          parseFloat(rule.style[property]),
        ),
      ),
  );
  const inlineRules = PROPERTIES.flatMap(property =>
    Array.from({length: MAX_SIZE}, (_, index) => index + 1).map(size =>
      createRule(`[style*="${property}: ${size}px"]`, property, size),
    ),
  );

  const sheet = new CSSStyleSheet();
  sheet.replaceSync([...classRules, ...inlineRules].join('\n'));
  document.adoptedStyleSheets = [sheet];
};

/** Approximates the system's 200% font scale. */
const enlargeText = page => page.evaluate(addScaledStyleSheet, 2);

module.exports = {enlargeText};
