import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { BLOCKED_PERMISSIONS } from './blockedPermissions.js';

const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withFinalizedMod,
  withGradleProperties,
  withPlugins,
} = configPlugins;
const { BuildProperties, Manifest, Permissions } = AndroidConfig;

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = ['FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];
const ANDROID_10_API_LEVEL = '29';
// The default is 6 MB, and 10,000 history entries need more than that.
const ASYNC_STORAGE_SIZE_MB = '256';
const SHARE_EXTENSION_PLIST = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]+/;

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

/** expo-sharing would otherwise show the extension to users under its target's name. */
function withShareExtensionName(config) {
  function setDisplayName(modConfig) {
    const plistPath = path.join(modConfig.modRequest.platformProjectRoot, SHARE_EXTENSION_PLIST);
    const plistText = readFileSync(plistPath, 'utf8');
    writeFileSync(plistPath, plistText.replace(DISPLAY_NAME_VALUE, config.name));
    return modConfig;
  }
  return withFinalizedMod(config, ['ios', setDisplayName]);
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
    withShareExtensionName,
  ]);
}
