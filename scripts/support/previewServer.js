const {startServer} = require('../../dev/server');

const SILENT_REPORTER = {update: () => {}};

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
    reporter: SILENT_REPORTER,
  });
  const response = await fetch(bundleUrl);
  const body = await response.text();
  if (!response.ok) {
    await stop();
    throw new Error(`The bundle failed to build: ${JSON.parse(body).message}`);
  }
  return {url, stop};
};

module.exports = {startPreviewServer};
