const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const HOST = "127.0.0.1";

const findFreePort = async () => {
  const server = net.createServer().listen(0, HOST);
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
};

const isPortOpen = (port) => {
  const socket = net.connect(port, HOST);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
};

/** Runs `python -m` with `getArguments(port)`, and resolves to `{ url, stop }` once it listens. */
const startPythonServer = async (getArguments, environment = {}) => {
  const port = await findFreePort();
  const child = spawn("server/.venv/bin/python", ["-m", ...getArguments(String(port))], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PYTHONPATH: "server", ...environment },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exit = once(child, "exit");
  while (!(await isPortOpen(port))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    await sleep(100);
  }
  const stop = () => {
    child.kill("SIGKILL");
    return exit;
  };
  return { url: `http://${HOST}:${port}`, stop };
};

module.exports = { startPythonServer };
