const { createMetroConfig } = require('../../mobile/create-metro-config');

module.exports = createMetroConfig(__dirname);
