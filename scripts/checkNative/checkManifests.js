const fs = require('fs');
const path = require('path');
const {XMLParser} = require('fast-xml-parser');
const {ROOT_DIRECTORY, readText, resolvePath} = require('./project');

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_SOURCE_SETS = ['main', 'release'];
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

const readManifest = manifestPath =>
  parser.parse(readText(manifestPath)).manifest;

const listManifestPaths = moduleDirectory =>
  RELEASE_SOURCE_SETS.map(sourceSet =>
    resolvePath(moduleDirectory, 'src', sourceSet, 'AndroidManifest.xml'),
  ).filter(manifestPath => fs.existsSync(manifestPath));

const listPermissions = manifestPath => {
  const manifest = readManifest(manifestPath);
  return PERMISSION_TAGS.flatMap(tag => manifest[tag] ?? []).map(element => ({
    name: element['android:name'],
    isRemoval: element['tools:node'] === 'remove',
    manifestPath: path.relative(ROOT_DIRECTORY, manifestPath),
  }));
};

const listModulePermissions = moduleDirectory =>
  listManifestPaths(moduleDirectory).flatMap(listPermissions);

const findRequestedPermissions = linkedLibraries => {
  const appPermissions = listModulePermissions('android/app');
  const removedNames = appPermissions
    .filter(({isRemoval}) => isRemoval)
    .map(({name}) => name);
  const libraryPermissions = Object.values(linkedLibraries)
    .flatMap(({platforms}) => platforms.android?.sourceDir ?? [])
    .concat('node_modules/react-native/ReactAndroid')
    .flatMap(listModulePermissions)
    .filter(({name}) => !removedNames.includes(name));
  return [...appPermissions, ...libraryPermissions].filter(
    ({isRemoval}) => !isRemoval,
  );
};

const checkManifests = linkedLibraries => {
  const problems = findRequestedPermissions(linkedLibraries).map(
    ({name, manifestPath}) => `${manifestPath} requests ${name}`,
  );
  const {application} = readManifest(APP_MANIFEST_PATH);
  if (application['android:allowBackup'] !== 'false') {
    problems.push(`${APP_MANIFEST_PATH} lacks android:allowBackup="false"`);
  }
  return problems;
};

module.exports = {checkManifests};
