const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Metro keeps a cache for each project root. With the app's root, it compiles only what the dev app adds.
module.exports = getDefaultConfig(join(__dirname, '../../frontend'));
