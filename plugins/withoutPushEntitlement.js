const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the APNs entitlement that expo-notifications adds, since all notifications are local.
 * Mods run in the reverse order of `plugins`, so this must be listed before expo-notifications.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
