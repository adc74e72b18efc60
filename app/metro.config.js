const { getDefaultConfig } = require('expo/metro-config');

// The web bundle has the app's settings written into it, and Metro's cache would otherwise keep the old ones.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: process.env.BJNAV_SENTRY_DSN ?? '' };
