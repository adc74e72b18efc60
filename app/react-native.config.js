// Each is used on one platform only, and MapLibre would add a whole map engine to the other.
module.exports = {
  dependencies: {
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
    '@react-native-community/geolocation': { platforms: { ios: null } },
  },
};
