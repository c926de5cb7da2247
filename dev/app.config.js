const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, userInterfaceStyle } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { output: 'single' },
};
