const fs = require('fs');
const path = require('path');

const getScenarioName = fileName => fileName.split('.')[0];

const listImages = outputDirectory =>
  fs.readdirSync(outputDirectory).filter(name => name.endsWith('.png'));

/** Deletes the images of the scenarios for which `shouldDelete(name)` holds. */
const deleteImages = (outputDirectory, shouldDelete) =>
  listImages(outputDirectory)
    .filter(fileName => shouldDelete(getScenarioName(fileName)))
    .forEach(fileName => fs.rmSync(path.join(outputDirectory, fileName)));

const renderImage = fileName => `
  <figure>
    <a href="${fileName}"><img src="${fileName}" loading="lazy" alt=""></a>
    <figcaption>${fileName.split('.').slice(1, -1).join(' ')}</figcaption>
  </figure>`;

const renderSection = (name, fileNames) => `
<h2 id="${name}"><a href="#${name}">${name}</a></h2>
<section>${fileNames.map(renderImage).join('')}</section>`;

const renderPage = sections => `<!doctype html>
<meta charset="utf-8">
<title>Weighpoint screenshots</title>
<style>
  body {margin: 24px; background: #dde0e5; font: 14px system-ui}
  a {color: inherit}
  section {display: flex; gap: 16px; overflow-x: auto}
  figure {margin: 0}
  img {height: 420px; min-width: 190px; object-fit: scale-down}
</style>
<h1>Weighpoint screenshots</h1>
${sections.join('')}
`;

/** Writes index.html, with a row of images for each of `scenarioNames`. */
const writeContactSheet = (outputDirectory, scenarioNames) => {
  const fileNames = listImages(outputDirectory);
  const sections = scenarioNames.flatMap(name => {
    const ownNames = fileNames.filter(file => getScenarioName(file) === name);
    return ownNames.length > 0 ? [renderSection(name, ownNames)] : [];
  });
  const pagePath = path.join(outputDirectory, 'index.html');
  fs.writeFileSync(pagePath, renderPage(sections));
  return pagePath;
};

module.exports = {deleteImages, writeContactSheet};
