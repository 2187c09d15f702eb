const path = require('path');
const {listBuildPhasePaths, readInfoPlist} = require('./project');

const findSceneProblems = infoPlist => {
  const [sceneConfiguration] =
    infoPlist.UIApplicationSceneManifest?.UISceneConfigurations
      ?.UIWindowSceneSessionRoleApplication ?? [];
  const qualifiedClassName = sceneConfiguration?.UISceneDelegateClassName;
  if (!qualifiedClassName) {
    return ['UIApplicationSceneManifest has no UISceneDelegateClassName'];
  }
  const fileName = `${qualifiedClassName.split('.').at(-1)}.swift`;
  const isCompiled = listBuildPhasePaths('Sources').some(
    sourcePath => path.basename(sourcePath) === fileName,
  );
  return isCompiled ? [] : [`The Sources build phase lacks ${fileName}`];
};

const checkInfoPlist = () => {
  const infoPlist = readInfoPlist();
  return [
    ...Object.keys(infoPlist)
      .filter(key => key.includes('UsageDescription'))
      .map(key => `${key} declares a permission`),
    ...findSceneProblems(infoPlist),
  ];
};

module.exports = {checkInfoPlist};
