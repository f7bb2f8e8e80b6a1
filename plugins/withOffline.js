const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Removed for release builds alone: a development build needs it to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

// From Android 12, allowBackup="false" does not stop a transfer from phone to phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const SWIFT_ANCHOR = 'let delegate = ReactNativeDelegate()';

// A folder's flag covers all that is in it: the database, its journal, and files set aside.
const SWIFT_EXCLUSION = `do {
      var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var folderValues = URLResourceValues()
      folderValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(folderValues)
    } catch {
      NSLog("Could not keep the database out of backups: %@", error.localizedDescription)
    }

    `;

function writeAndroidFiles(config) {
  const files = {
    'release/AndroidManifest.xml': RELEASE_MANIFEST,
    'main/res/xml/no_backup.xml': EXTRACTION_RULES,
  };
  for (const [name, text] of Object.entries(files)) {
    const path = join(config.modRequest.platformProjectRoot, 'app/src', name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
  }
  return config;
}

function nameExtractionRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_backup';
  return config;
}

function excludeDatabaseFromBackup(config) {
  const { contents } = config.modResults;
  if (contents.includes(SWIFT_EXCLUSION)) return config;
  if (!contents.includes(SWIFT_ANCHOR))
    throw new Error(`withOffline: AppDelegate has no line "${SWIFT_ANCHOR}"`);
  config.modResults.contents = contents.replace(SWIFT_ANCHOR, SWIFT_EXCLUSION + SWIFT_ANCHOR);
  return config;
}

/** Keeps release builds off the network, and the pupil's data out of backups and device transfers. */
module.exports = function withOffline(config) {
  config = withDangerousMod(config, ['android', writeAndroidFiles]);
  config = withAndroidManifest(config, nameExtractionRules);
  return withAppDelegate(config, excludeDatabaseFromBackup);
};
