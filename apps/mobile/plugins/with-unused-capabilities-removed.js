const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** The notification and widget plugins always declare remote push and Live Activities on iOS. */
module.exports = function withUnusedCapabilitiesRemoved(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
