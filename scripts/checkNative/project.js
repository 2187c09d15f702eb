const {execFileSync} = require('child_process');
const fs = require('fs');
const path = require('path');
const plist = require('plist');
const xcode = require('xcode');

const PLATFORMS = ['android', 'ios'];
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);

const readText = (...segments) =>
  fs.readFileSync(resolvePath(...segments), 'utf8');

/** Returns the standard output. A failure throws with the standard error. */
const runProgram = (executablePath, programArguments) =>
  execFileSync(executablePath, programArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runReactNativeCli = cliArguments =>
  runProgram(process.execPath, [
    resolvePath('node_modules/react-native/cli.js'),
    ...cliArguments,
  ]);

/** Returns the autolinking configuration of each library, by package name. */
const readLinkedLibraries = () =>
  JSON.parse(runReactNativeCli(['config'])).dependencies;

const readInfoPlist = () => plist.parse(readText('ios/Weighpoint/Info.plist'));

/** Returns the absolute paths of the files in an Xcode build phase. */
const listBuildPhasePaths = phaseName => {
  const projectPath = resolvePath('ios/Weighpoint.xcodeproj/project.pbxproj');
  const {objects} = xcode.project(projectPath).parseSync().hash.project;
  const [phase] = Object.values(objects[`PBX${phaseName}BuildPhase`]);
  return phase.files.map(({value: buildFileId}) => {
    const {fileRef} = objects.PBXBuildFile[buildFileId];
    const quotedPath = objects.PBXFileReference[fileRef].path;
    return resolvePath('ios', quotedPath.replaceAll('"', ''));
  });
};

module.exports = {
  PLATFORMS,
  ROOT_DIRECTORY,
  listBuildPhasePaths,
  readInfoPlist,
  readLinkedLibraries,
  readText,
  resolvePath,
  runProgram,
  runReactNativeCli,
};
