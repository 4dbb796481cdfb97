const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The directory name matches ROOT_DIRECTORY_NAME in src/services/photos/photoFiles.js.
const SWIFT_SOURCE = `    var photoDirectory = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    try? FileManager.default.createDirectory(at: photoDirectory, withIntermediateDirectories: true)
    var photoDirectoryValues = URLResourceValues()
    photoDirectoryValues.isExcludedFromBackup = true
    try? photoDirectory.setResourceValues(photoDirectoryValues)`;

/** Excludes Documents/photos from iCloud backup; expo-file-system has no API for the flag. */
module.exports = function withPhotoBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'photo-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
