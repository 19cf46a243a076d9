const { expo } = require("../app.json");

// Metro alone reads this file; native builds use the root app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
};
