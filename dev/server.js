const {once} = require('events');
const fs = require('fs');
const http = require('http');
const path = require('path');
const Metro = require('metro');
const metroConfig = require('./metro.config');

const PAGE_PATH = path.join(__dirname, 'index.html');
const PAGE_ROUTES = ['/', '/frame'];

const getBundlePath = isProduction =>
  `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;

const servePage = (request, response, bundlePath) => {
  const [route] = request.url.split('?');
  if (!PAGE_ROUTES.includes(route)) {
    response.writeHead(404).end();
    return;
  }
  response
    .writeHead(200, {'Content-Type': 'text/html; charset=utf-8'})
    .end(
      fs.readFileSync(PAGE_PATH, 'utf8').replace('%BUNDLE_PATH%', bundlePath),
    );
};

/**
 * Serves the preview on the loopback interface; `port` 0 selects a free port.
 * Resolves with `{url, bundleUrl, stop}`.
 */
const startServer = async ({
  port,
  isProduction = false,
  shouldWatch = true,
  reporter = {update: () => {}},
}) => {
  const bundlePath = getBundlePath(isProduction);
  const metro = await Metro.createConnectMiddleware(
    {...metroConfig, reporter},
    {watch: shouldWatch, waitForBundler: true},
  );
  const server = http.createServer((request, response) =>
    metro.middleware(request, response, () =>
      servePage(request, response, bundlePath),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const url = `http://localhost:${server.address().port}`;
  const stop = async () => {
    server.close();
    server.closeAllConnections();
    await metro.end();
  };
  return {url, bundleUrl: `${url}${bundlePath}`, stop};
};

module.exports = {startServer};
