const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// "attachments" is the parent of each directory from services/device/attachments/directories.ts.
// The flag covers a directory's contents. It is set at each launch, before any JavaScript runs.
const EXCLUSION_SOURCE = `    do {
      var attachmentDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("attachments", isDirectory: true)
      try FileManager.default.createDirectory(at: attachmentDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try attachmentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Cannot exclude the attachment directory from backups: %@", error.localizedDescription)
    }`;

/** Keeps attachments out of iOS backups, for which expo-file-system has no option. */
module.exports = function withoutAttachmentBackup(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    // Throws if a new template lacks the anchor, so the exclusion cannot be lost unnoticed.
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'without-attachment-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
};
