const assert = require('node:assert/strict');
const {spawn} = require('node:child_process');
const {once} = require('node:events');
const net = require('node:net');
const path = require('node:path');
const readline = require('node:readline');
const {test} = require('node:test');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const TEST_OPTIONS = {timeout: 5 * 60 * 1000};

/** Resolves with a server that occupies a free loopback port. */
const occupyPort = async () => {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
};

/** Runs `npm run dev` in its own process group, which ends with the test. */
const startDevCommand = (context, port) => {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, PORT: port},
    detached: true,
  });
  const closed = once(child, 'close');
  context.after(async () => {
    if (child.exitCode === null) {
      process.kill(-child.pid);
    }
    await closed;
  });
  return {child, closed};
};

const readFirstLine = async input => {
  for await (const line of readline.createInterface({input})) {
    input.resume();
    return line;
  }
  return null;
};

test(
  'npm run dev prints its address and serves the preview on PORT',
  TEST_OPTIONS,
  async context => {
    const server = await occupyPort();
    const {port} = server.address();
    await once(server.close(), 'close');
    const url = `http://localhost:${port}/`;

    const {child} = startDevCommand(context, port);

    assert.equal(
      await readFirstLine(child.stdout),
      `Weighpoint preview: ${url}`,
    );
    const response = await fetch(url);
    assert.match(await response.text(), /<title>Weighpoint<\/title>/);
  },
);

test(
  'npm run dev fails with advice when PORT is in use',
  TEST_OPTIONS,
  async context => {
    const server = await occupyPort();
    context.after(() => server.close());

    const {child, closed} = startDevCommand(context, server.address().port);

    assert.match(await readFirstLine(child.stderr), /is in use; set PORT/);
    const [exitCode] = await closed;
    assert.equal(exitCode, 1);
  },
);
