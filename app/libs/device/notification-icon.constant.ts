/** The Android drawable that the native configuration generates. */
export const NOTIFICATION_ICON_NAME = 'notification_icon'
