// app.json describes the release. APP_VARIANT=development makes a development build, which installs
// beside the release and may reach `npm run dev` over HTTP on the local network.
const toDevelopmentConfig = (config) => ({
  ...config,
  name: `${config.name} Dev`,
  android: { ...config.android, package: `${config.android.package}.dev` },
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: {
      ...config.ios.infoPlist,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
});

// Without the URL scheme, a release cannot take Metro's QR code from the development build.
const toReleaseConfig = (config) => ({
  ...config,
  plugins: [...config.plugins, ["expo-dev-client", { addGeneratedScheme: false }]],
});

module.exports = ({ config }) =>
  process.env.APP_VARIANT === "development" ? toDevelopmentConfig(config) : toReleaseConfig(config);
