import configPlugins from 'expo/config-plugins.js';
import { BLOCKED_PERMISSIONS } from './blockedPermissions.js';

const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = configPlugins;
const { BuildProperties, Manifest, Permissions } = AndroidConfig;

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = ['FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];
const ANDROID_10_API_LEVEL = '29';
// The default is 6 MB, and 10,000 history entries need more than that.
const ASYNC_STORAGE_SIZE_MB = '256';

function withDataSyncService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
    ];
    return modConfig;
  });
}

function withStoragePermissionsUpToAndroid10(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
      if (attributes['android:name'].endsWith('_EXTERNAL_STORAGE')) {
        attributes['android:maxSdkVersion'] = ANDROID_10_API_LEVEL;
        attributes['tools:replace'] = 'android:maxSdkVersion';
      }
    }
    return modConfig;
  });
}

/** expo-notifications links Firebase Messaging, which must never register with Google. */
function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const name = 'firebase_messaging_auto_init_enabled';
    Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    return modConfig;
  });
}

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const name = 'AsyncStorage_db_size_in_MB';
    BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, ASYNC_STORAGE_SIZE_MB);
    return modConfig;
  });
}

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** List this plugin first: mods run in reverse order, and these undo what other plugins add. */
export default function withStowreel(config) {
  return withPlugins(config, [
    [Permissions.withPermissions, SERVICE_PERMISSIONS],
    [Permissions.withBlockedPermissions, BLOCKED_PERMISSIONS],
    withDataSyncService,
    withStoragePermissionsUpToAndroid10,
    withoutFirebaseAutoInit,
    withAsyncStorageSize,
    withoutPushEntitlement,
  ]);
}
