const NotificationsShortcut = () => null;

export default NotificationsShortcut;
