// Checks what can be checked of a release without the Android SDK or Xcode.
const {checkAutolinking} = require('./checkAutolinking');
const {checkBundle} = require('./checkBundle');
const {checkFonts} = require('./checkFonts');
const {checkInfoPlist} = require('./checkInfoPlist');
const {checkManifests} = require('./checkManifests');
const {readLinkedLibraries} = require('./project');

/** `check` returns an array of problem descriptions, or throws. */
const collectProblems = check => {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
};

const linkedLibraries = readLinkedLibraries();

const checks = {
  Autolinking: () => checkAutolinking(linkedLibraries),
  'Android manifests': () => checkManifests(linkedLibraries),
  'Info.plist': checkInfoPlist,
  Fonts: checkFonts,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

for (const [name, check] of Object.entries(checks)) {
  const problems = collectProblems(check);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}
