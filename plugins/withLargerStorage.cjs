const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** Android's default of 6 MB does not hold a busy agenda with long notes. */
module.exports = function withLargerStorage(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    modConfig.modResults = [...otherItems, SIZE_PROPERTY];
    return modConfig;
  });
};
