const { name, slug, version, scheme, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: ['ios', 'android', 'web'],
};
