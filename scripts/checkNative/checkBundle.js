const fs = require('fs');
const path = require('path');
const {
  ROOT_DIRECTORY,
  readText,
  resolvePath,
  runProgram,
  runReactNativeCli,
} = require('./project');

const MAX_BYTECODE_BYTE_COUNT = 3000000;

const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test)\/|node_modules\/(react-native-web|sql\.js(-legacy)?)\//;

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Builds the release bundle and returns the paths of its modules. */
const buildBundle = (platform, bundlePath) => {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return JSON.parse(readText(sourceMapPath)).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
};

/** Compiles the bundle and returns the size of its bytecode in bytes. */
const compileBundle = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = resolvePath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  runProgram(hermescPath, [
    '-emit-binary',
    '-w',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
};

const checkBundle = platform => {
  const bundlePath = resolvePath('build/native', `${platform}.bundle`);
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});

  const modulePaths = buildBundle(platform, bundlePath);
  const byteCount = compileBundle(bundlePath);
  console.log(`     ${platform} bytecode: ${formatMegabytes(byteCount)}`);

  const problems = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `The bundle contains ${modulePath}`);
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    problems.push(
      `The bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return problems;
};

module.exports = {checkBundle};
