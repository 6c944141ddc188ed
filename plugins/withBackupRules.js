const { cp } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

async function copyRules(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res");
  await cp(path.join(__dirname, "backupRules"), resourceDirectory, { recursive: true });
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:fullBackupContent"] = "@xml/backup_rules";
  application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
}

/**
 * AsyncStorage's database holds the device id, the session and the ticket secrets. Android may copy
 * it only to an end-to-end encrypted backup, or directly to the user's next phone.
 */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", copyRules]), referenceRules);
};
