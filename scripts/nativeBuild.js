// Produces the release's bundles and native projects without a network, Xcode or the Android SDK.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["app.config.js", "app.json", "package.json", "plugins", "src/assets"];

const runExpo = (commandArguments, { cwd, environment }) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd,
    env: {
      ...process.env,
      APP_VARIANT: "",
      CI: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...environment,
    },
    encoding: "utf8",
    stdio: "pipe",
  });

/** Exports both bundles from the repository itself, where dev/ is within the bundler's reach. */
const exportBundles = ({ directory, gatewayUrl }) => {
  const outputDirectory = path.join(directory, "export");
  runExpo(["export", "--source-maps", "--output-dir", outputDirectory], {
    cwd: ROOT_DIRECTORY,
    // Metro's cache is in TMPDIR, and a later release build must not reuse `gatewayUrl` from it.
    environment: { EXPO_PUBLIC_GATEWAY_URL: gatewayUrl, TMPDIR: directory },
  });
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDirectory, "metadata.json")));

  const readBundle = (platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`));
    return { bytecode: fs.readFileSync(bundlePath), sources };
  };
  return { ios: readBundle("ios"), android: readBundle("android") };
};

/** Generates android/ and ios/ in `directory`, from a copy of the app's configuration. */
const generateProjects = ({ directory }) => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  runExpo(["prebuild", "--no-install"], { cwd: directory });
};

/** Returns the manifests of the installed packages, which Gradle merges into the app's. */
const findLibraryManifests = () =>
  Object.keys(require("../package-lock.json").packages)
    .map((packagePath) =>
      path.join(ROOT_DIRECTORY, packagePath, "android/src/main/AndroidManifest.xml"),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));

module.exports = { exportBundles, findLibraryManifests, generateProjects };
