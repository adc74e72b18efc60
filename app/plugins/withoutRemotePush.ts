import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Every notification is local, yet expo-notifications asks for Apple's push entitlement.
 * Plugins edit in reverse order, so this one must be listed before it.
 */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutRemotePush;
