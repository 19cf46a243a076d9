// `npm run check:native`: checks what a release would contain. See docs/phone-builds.md.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { after, before, describe, it } = require("node:test");

const plist = require("@expo/plist").default;
const { AndroidConfig, XML } = require("expo/config-plugins");

const { exportBundles, findLibraryManifests, generateProjects } = require("./nativeBuild");

const GATEWAY_URL = "https://gateway.example.org";
const HERMES_MAGIC = "c61fbc03c103191f";
const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  // Unused, but expo-screen-capture registers its screenshot callback at launch from Android 14.
  "DETECT_SCREEN_CAPTURE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
].map((name) => `android.permission.${name}`);
const IOS_PERMISSIONS = ["NSCameraUsageDescription", "NSFaceIDUsageDescription"];
// expo-dev-launcher adds this one, and a build phase that removes it from a release.
const IOS_DEBUG_PERMISSION = "NSLocalNetworkUsageDescription";

const directory = fs.mkdtempSync(path.join(os.tmpdir(), "anamna-native-"));
const resolvePath = (relativePath) => path.join(directory, relativePath);
const readText = (relativePath) => fs.readFileSync(resolvePath(relativePath), "utf8");
const assertExists = (relativePath) =>
  assert.ok(fs.existsSync(resolvePath(relativePath)), `${relativePath} is missing`);

const readPermissions = async (manifestPath) => {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest["uses-permission"] ?? []).map(({ $ }) => ({
    name: $["android:name"],
    isBlocked: $["tools:node"] === "remove",
  }));
};

let bundles;
before(() => {
  generateProjects({ directory });
  bundles = exportBundles({ directory, gatewayUrl: GATEWAY_URL });
});
after(() => fs.rmSync(directory, { recursive: true }));

for (const platform of ["ios", "android"]) {
  describe(`${platform} bundle`, () => {
    it("is Hermes bytecode", (context) => {
      const { bytecode } = bundles[platform];
      context.diagnostic(`${(bytecode.length / 1e6).toFixed(1)} MB`);
      assert.equal(bytecode.subarray(0, 8).toString("hex"), HERMES_MAGIC);
    });

    it("has the app's source and no other file of the repository", () => {
      const ownSources = bundles[platform].sources.filter((source) =>
        /^\/(?!node_modules\/)/.test(source),
      );
      const otherSources = ownSources.filter((source) => !/^\/src\/(?!.*\.test\.js)/.test(source));
      assert.deepEqual(otherSources.sort(), ["/App.js", "/index.js"]);
    });

    it("has the gateway URL compiled in", () => {
      assert.ok(bundles[platform].bytecode.includes(GATEWAY_URL));
    });
  });
}

describe("Android project", () => {
  const MANIFEST_PATH = resolvePath("android/app/src/main/AndroidManifest.xml");
  const RESOURCES = "android/app/src/main/res";
  let application;
  before(async () => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(MANIFEST_PATH);
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  });

  it("requests only the needed permissions, those of its packages included", async () => {
    const manifestPaths = [MANIFEST_PATH, ...findLibraryManifests()];
    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
    const names = new Set(permissions.map(({ name }) => name));
    permissions.filter(({ isBlocked }) => isBlocked).forEach(({ name }) => names.delete(name));
    assert.deepEqual([...names].sort(), ANDROID_PERMISSIONS);
  });

  it("turns off backup", () => {
    assert.equal(application["android:allowBackup"], "false");
  });

  for (const section of ["cloud-backup", "device-transfer"]) {
    it(`excludes its data from ${section}`, async () => {
      const resource = application["android:dataExtractionRules"].slice(1);
      const xml = await XML.readXMLAsync({ path: resolvePath(`${RESOURCES}/${resource}.xml`) });
      const [{ exclude }] = xml["data-extraction-rules"][section];
      const domains = exclude.filter(({ $ }) => $.path === ".").map(({ $ }) => $.domain);
      const usedDomains = ["root", "file", "database", "sharedpref"];
      assert.deepEqual(
        usedDomains.filter((domain) => !domains.includes(domain)),
        [],
      );
    });
  }

  it("turns off cleartext traffic", () => {
    assert.equal(application["android:usesCleartextTraffic"], "false");
    assert.equal(application["android:networkSecurityConfig"], undefined);
  });

  it("has no Firebase project", () => {
    assert.doesNotMatch(readText("android/app/build.gradle"), /google-services/);
  });

  it("raises AsyncStorage's size limit", () => {
    assert.match(readText("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  for (const image of [
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ]) {
    it(`has ${image}`, () => assertExists(`${RESOURCES}/${image}`));
  }
});

describe("iOS project", () => {
  const readPlist = (fileName) => plist.parse(readText(`ios/Anamna/${fileName}`));
  const readPermissionTexts = (language) => {
    const strings = readText(`ios/Anamna/Supporting/${language}.lproj/InfoPlist.strings`);
    return Object.fromEntries(
      [...strings.matchAll(/^(\w+) = "(.+)";$/gm)].map(([, key, text]) => [key, text]),
    );
  };

  it("requests only the needed permissions, with the English texts", () => {
    const texts = Object.entries(readPlist("Info.plist")).filter(
      ([key]) => key.endsWith("UsageDescription") && key !== IOS_DEBUG_PERMISSION,
    );
    assert.deepEqual(Object.fromEntries(texts), readPermissionTexts("en"));
  });

  for (const language of ["en", "bg"]) {
    it(`explains each permission in "${language}"`, () => {
      assert.deepEqual(Object.keys(readPermissionTexts(language)), IOS_PERMISSIONS);
    });
  }

  it("turns off cleartext traffic", () => {
    assert.deepEqual(
      { ...readPlist("Info.plist").NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  it("closes an attachment's preview in the background", () => {
    assert.match(readText("ios/Anamna/AppDelegate.swift"), /is QLPreviewController/);
  });

  it("has no push entitlement, nor any other", () => {
    assert.deepEqual(Object.keys(readPlist("Anamna.entitlements")), []);
  });

  it("may run the background sync, and nothing else in the background", () => {
    assert.deepEqual(readPlist("Info.plist").UIBackgroundModes.sort(), ["fetch", "processing"]);
  });

  for (const image of [
    "AppIcon.appiconset/App-Icon-1024x1024@1x.png",
    "SplashScreenLogo.imageset/image@3x.png",
    "SplashScreenLogo.imageset/dark_image@3x.png",
  ]) {
    it(`has ${image}`, () => assertExists(`ios/Anamna/Images.xcassets/${image}`));
  }
});
