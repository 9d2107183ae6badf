const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Declared by the project template or by a dependency, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  // expo-network: the IP address.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store: biometric authentication.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-application: the install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications: push messages.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // expo-notifications: launcher badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Reminders are local notifications, which need no entitlement.
 * @type {ConfigPlugin}
 */
const withoutPushEntitlement = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * expo-image-picker needs the permission to open the camera, up to Android 9 only.
 * @type {ConfigPlugin}
 */
const withLegacyStoragePermission = config =>
  withAndroidManifest(config, modConfig => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        permission => permission.$['android:name'] !== WRITE_STORAGE_PERMISSION
      ),
      {
        $: {
          'android:name': WRITE_STORAGE_PERMISSION,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return modConfig;
  });

/**
 * Must be the first plugin in app.json: mods run in reverse order, and these undo other plugins'.
 * @type {ConfigPlugin}
 */
module.exports = config =>
  withPlugins(config, [
    withoutPushEntitlement,
    withLegacyStoragePermission,
    [
      AndroidConfig.Permissions.withBlockedPermissions,
      UNUSED_ANDROID_PERMISSIONS,
    ],
  ]);
