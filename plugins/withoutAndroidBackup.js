const path = require("node:path");

const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const RULES_RESOURCE = "xml/data_extraction_rules";
// Excluding "root" does not exclude the other domains, although their directories are inside it.
const DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const exclude = DOMAINS.map((domain) => ({ $: { domain, path: "." } }));
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, `${RULES_RESOURCE}.xml`),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. */
module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@${RULES_RESOURCE}`;
    return modConfig;
  });
