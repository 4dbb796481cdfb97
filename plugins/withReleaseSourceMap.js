const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes iOS release builds write a source map, as Android's do by default. Hermes then leaves its
 * debug information out of the shipped bytecode.
 */
module.exports = function withReleaseSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return modConfig;
  });
};
