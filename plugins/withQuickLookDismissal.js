const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const OBSERVER_SOURCE = `    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main
    ) { [weak self] _ in
      let root = self?.window?.rootViewController
      if root?.presentedViewController is QLPreviewController {
        root?.dismiss(animated: false)
      }
    }`;

/** Throws if `anchor` is missing, so a change in Expo's template fails the prebuild. */
const insertBefore = (src, { anchor, tag, newSrc }) =>
  CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 0, comment: "//" }).contents;

/**
 * Closes an attachment's preview when the app leaves the screen. iOS presents it above every React
 * view, the privacy overlay and the lock screen included, and its library cannot dismiss it.
 */
module.exports = (config) =>
  withAppDelegate(config, (modConfig) => {
    const source = insertBefore(modConfig.modResults.contents, {
      anchor: /^import React$/,
      tag: "quick-look-import",
      newSrc: "import QuickLook",
    });
    modConfig.modResults.contents = insertBefore(source, {
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      tag: "quick-look-dismissal",
      newSrc: OBSERVER_SOURCE,
    });
    return modConfig;
  });
