const { getDefaultConfig } = require('expo/metro-config');

// The app has its own tab bar, so expo-router need not ship the Material Symbols font for native tabs.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
