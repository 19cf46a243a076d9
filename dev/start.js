// `npm run dev [-- --reset] [-- --backend-only]`: prepares the database and starts every process.
const { spawnSync } = require("node:child_process");
const { parseArgs } = require("node:util");

const concurrently = require("concurrently");

const { PYTHON, ROOT_DIRECTORY, createConfiguration } = require("./launcher/configuration");
const { checkPrerequisites } = require("./launcher/prerequisites");

const prepareDatabase = ({ environment }, { reset }) => {
  const steps = [
    ["dev.backend.create_database", ...(reset ? ["--reset"] : [])],
    ["alembic", "--config", "server/alembic.ini", "upgrade", "head"],
    ["gateway.cli", "import-topics"],
  ];
  for (const step of steps) {
    const { status } = spawnSync(PYTHON, ["-m", ...step], {
      cwd: ROOT_DIRECTORY,
      env: environment,
      stdio: "inherit",
    });
    if (status !== 0) {
      // The step has printed the cause.
      process.exit(status ?? 1);
    }
  }
};

const runProcesses = ({ environment, ports, isLan }, options) => {
  const loadDemoData = `${PYTHON} -m dev.demo_data`;
  const startMetro = `node_modules/.bin/expo start dev --dev-client --port ${ports.app} ${isLan ? "--lan" : "--localhost"}`;
  const commands = [
    { name: "gateway", command: `exec ${PYTHON} -m dev.backend.gateway` },
    { name: "worker", command: `exec ${PYTHON} -m dev.backend.worker` },
    { name: "records", command: `exec ${PYTHON} -m dev.fake_record_system` },
    {
      name: "app",
      // Metro starts last, so a response on its port means that everything is ready.
      command: options["backend-only"]
        ? `exec ${loadDemoData}`
        : `${loadDemoData} && exec ${startMetro}`,
      // Expo's QR code and keyboard shortcuts need the terminal.
      raw: true,
    },
  ];
  return concurrently(
    commands.map((command) => ({ ...command, env: environment })),
    {
      cwd: ROOT_DIRECTORY,
      prefixColors: "auto",
      killOthersOn: options["backend-only"] ? ["failure"] : ["failure", "success"],
    },
  ).result;
};

const startDevelopment = async () => {
  const { values: options } = parseArgs({
    options: {
      reset: { type: "boolean" },
      "backend-only": { type: "boolean" },
    },
  });
  const configuration = createConfiguration(process.env);
  await checkPrerequisites(configuration, {
    startsMetro: !options["backend-only"],
  });
  prepareDatabase(configuration, options);
  await runProcesses(configuration, options).catch(() => {
    // concurrently has printed each exit code.
    process.exitCode = 1;
  });
};

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
