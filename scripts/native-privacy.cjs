// An Expo config plugin that takes away what libraries ask of the phone and the app never uses.

const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

const under = (prefix, ...names) => names.map((name) => `${prefix}.permission.${name}`);

const UNUSED_PERMISSIONS = [
  // The advertising id, install attribution and push messages.
  ...under("com.google.android.gms", "AD_ID"),
  ...under("com.google.android.finsky", "BIND_GET_INSTALL_REFERRER_SERVICE"),
  ...under("com.google.android.c2dm", "RECEIVE"),
  ...under("android", "WAKE_LOCK", "ACCESS_WIFI_STATE", "SYSTEM_ALERT_WINDOW", "USE_BIOMETRIC", "USE_FINGERPRINT"),
  ...under("android", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"),
  // Counts on the app's icon, which expo-notifications asks of each maker's launcher.
  ...under("android", "READ_APP_BADGE"),
  ...under("com.anddoes.launcher", "UPDATE_COUNT"),
  ...under("com.htc.launcher", "READ_SETTINGS", "UPDATE_SHORTCUT"),
  ...under("com.huawei.android.launcher", "CHANGE_BADGE", "READ_SETTINGS", "WRITE_SETTINGS"),
  ...under("com.majeur.launcher", "UPDATE_BADGE"),
  ...under("com.oppo.launcher", "READ_SETTINGS", "WRITE_SETTINGS"),
  ...under("com.sec.android.provider.badge", "READ", "WRITE"),
  ...under("com.sonyericsson.home", "BROADCAST_BADGE"),
  ...under("com.sonymobile.home", "PROVIDER_INSERT_BADGE"),
  ...under("me.everything.badger", "BADGE_COUNT_READ", "BADGE_COUNT_WRITE"),
];

/** expo-notifications links Firebase for push messages. Reminders are local, so it must never register the phone. */
const withoutFirebase = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    return manifest;
  });

const withoutApplePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

module.exports = (config) =>
  withoutApplePush(withoutFirebase(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS)));
