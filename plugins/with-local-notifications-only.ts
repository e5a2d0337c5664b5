import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds and the background mode that
 * expo-task-manager adds. Neither has an option for it, and local notifications need neither.
 */
const withLocalNotificationsOnly: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};

export default withLocalNotificationsOnly;
