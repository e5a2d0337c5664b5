const { createMetroConfig } = require('./metro.shared');

// The app has its own tab bar, so expo-router need not ship the Material Symbols font for native tabs.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = createMetroConfig(__dirname);
