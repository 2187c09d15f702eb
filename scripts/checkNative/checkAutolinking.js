const fs = require('fs');
const {PLATFORMS, readText, resolvePath} = require('./project');

const hasNativeCode = packageName =>
  fs
    .readdirSync(resolvePath('node_modules', packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));

const checkAutolinking = linkedLibraries =>
  Object.keys(JSON.parse(readText('package.json')).dependencies)
    .filter(packageName => packageName !== 'react-native')
    .filter(hasNativeCode)
    .flatMap(packageName =>
      PLATFORMS.filter(
        platform => !linkedLibraries[packageName]?.platforms[platform],
      ).map(platform => `${packageName} does not autolink on ${platform}`),
    );

module.exports = {checkAutolinking};
