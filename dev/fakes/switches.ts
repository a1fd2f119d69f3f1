export const SWITCH_OPTIONS = {
  platform: ['android', 'ios'],
  network: ['online', 'offline'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  /** The user's answer when the app requests an undetermined notification permission. */
  permissionPrompt: ['allow', 'deny'],
  push: ['succeed', 'fail', 'hang'],
  galleryPermission: ['granted', 'denied'],
  ad: ['load', 'none', 'fail'],
  playStore: ['available', 'unavailable'],
  /** The result of Google Play's payment sheet. */
  payment: ['paid', 'pending', 'canceled', 'refused'],
  /** The purchase that the Google account holds. */
  ownedPurchase: ['none', 'pending', 'paid', 'acknowledged'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;

/** The inputs that select how each fake behaves. */
export type Switches = {
  [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number];
};

export const DEFAULT_SWITCHES: Switches = {
  platform: 'android',
  network: 'online',
  notificationPermission: 'undetermined',
  permissionPrompt: 'allow',
  push: 'succeed',
  galleryPermission: 'granted',
  ad: 'load',
  playStore: 'available',
  payment: 'paid',
  ownedPurchase: 'none',
};
