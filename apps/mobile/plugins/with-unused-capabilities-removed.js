const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Other plugins always declare remote push, Live Activities and background fetch on iOS. */
module.exports = function withUnusedCapabilitiesRemoved(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });
};
