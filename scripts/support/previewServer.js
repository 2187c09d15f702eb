const {startServer} = require('../../dev/server');

/**
 * Serves the preview on a free loopback port and resolves with `{url, stop}`.
 * It builds the bundle first, so page loads do not include the build time and
 * a build error rejects with Metro's message.
 */
const startPreviewServer = async ({isProduction = false} = {}) => {
  const {url, bundleUrl, stop} = await startServer({
    port: 0,
    isProduction,
    shouldWatch: false,
  });
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    await stop();
    throw new Error(`The bundle failed to build: ${JSON.parse(body).message}`);
  }
  return {url, stop};
};

/** `parameters` are the preview's URL parameters; undefined ones are omitted. */
const buildPreviewUrl = (serverUrl, parameters) => {
  const entries = Object.entries(parameters).filter(
    ([, value]) => value !== undefined,
  );
  return `${serverUrl}/?${new URLSearchParams(entries)}`;
};

module.exports = {buildPreviewUrl, startPreviewServer};
