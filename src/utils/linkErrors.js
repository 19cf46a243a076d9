const ERROR_ICONS = {
  expired: "timer-off-outline",
  used: "timer-off-outline",
  unreadable: "qrcode-remove",
  unreachable: "cloud-off-outline",
  storage: "content-save-alert-outline",
  other: "cloud-alert-outline",
};

/** Returns `{ icon, title, text }` for the error code of a failed link. */
export const describeLinkError = (errorCode, t) => {
  const name = Object.hasOwn(ERROR_ICONS, errorCode) ? errorCode : "other";
  return {
    icon: ERROR_ICONS[name],
    title: t(`link.errors.${name}.title`),
    text: t(`link.errors.${name}.body`),
  };
};
