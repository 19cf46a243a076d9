const { spawnSync } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");

const { PYTHON, ROOT_DIRECTORY } = require("./configuration");

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt";

const checkServerPackages = () => {
  const { status } = spawnSync(PYTHON, ["-c", "import asyncpg, fastapi, uvicorn"], {
    cwd: ROOT_DIRECTORY,
  });
  if (status !== 0) {
    throw new Error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  }
};

const checkPortIsFree = async (host, port) => {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    throw new Error(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the process that uses it, or set DEV_PORT_OFFSET, for example to 100.`
        : `Cannot listen on ${host}:${port} (${error.code}). Set DEV_HOST to an address of this computer.`,
    );
  }
  await once(server.close(), "close");
};

/** Throws an error whose one-line message gives the fix. It runs before `--reset` drops anything. */
const checkPrerequisites = async ({ host, ports }, { startsMetro }) => {
  checkServerPackages();
  await checkPortIsFree(host, ports.gateway);
  await checkPortIsFree(host, ports.fakeRecordSystem);
  if (startsMetro) {
    await checkPortIsFree(host, ports.app);
  }
};

module.exports = { checkPrerequisites };
