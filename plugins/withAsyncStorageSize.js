const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage cap, which about two years of history would reach. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '512' },
    ];
    return modConfig;
  });
};
