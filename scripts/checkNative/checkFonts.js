const fs = require('fs');
const {
  listBuildPhasePaths,
  readInfoPlist,
  readText,
  resolvePath,
} = require('./project');

const TYPOGRAPHY_PATH = 'src/theme/typography.js';
const ASSETS_DIRECTORY = 'src/assets';
const GRADLE_ASSETS_PATTERN =
  /^\s*main\.assets\.srcDir "\.\.\/\.\.\/src\/assets"/m;

// The icon library's build files package this font once the library autolinks.
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf';
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const listTextFontNames = () => {
  const families = readText(TYPOGRAPHY_PATH).match(/(?<=')Poppins[\w-]*(?=')/g);
  if (families === null) {
    throw new Error(`${TYPOGRAPHY_PATH} has no Poppins family literal`);
  }
  return [...new Set(families)].map(family => `${family}.ttf`);
};

const resolveTextFontPath = fontName =>
  resolvePath(ASSETS_DIRECTORY, 'fonts', fontName);

const findMissingFiles = textFontNames =>
  [
    ...textFontNames.map(resolveTextFontPath),
    resolvePath(ICON_FONT_DIRECTORY, ICON_FONT_NAME),
  ]
    .filter(fontPath => !fs.existsSync(fontPath))
    .map(fontPath => `${fontPath} does not exist`);

const findAndroidProblems = () =>
  GRADLE_ASSETS_PATTERN.test(readText('android/app/build.gradle'))
    ? []
    : [`android/app/build.gradle does not package ${ASSETS_DIRECTORY}`];

const findIosProblems = textFontNames => {
  const registeredNames = readInfoPlist().UIAppFonts ?? [];
  const resourcePaths = listBuildPhasePaths('Resources');
  return [
    ...[...textFontNames, ICON_FONT_NAME]
      .filter(fontName => !registeredNames.includes(fontName))
      .map(fontName => `UIAppFonts lacks ${fontName}`),
    ...textFontNames
      .filter(
        fontName => !resourcePaths.includes(resolveTextFontPath(fontName)),
      )
      .map(fontName => `The Resources build phase lacks ${fontName}`),
  ];
};

const checkFonts = () => {
  const textFontNames = listTextFontNames();
  return [
    ...findMissingFiles(textFontNames),
    ...findAndroidProblems(),
    ...findIosProblems(textFontNames),
  ];
};

module.exports = {checkFonts};
