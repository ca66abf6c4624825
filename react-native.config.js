module.exports = {
  dependencies: {
    // scripts/icons.ts cuts our icon font from this one, which has the same name and must not ship.
    '@react-native-vector-icons/material-design-icons': {
      platforms: { android: null, ios: null },
    },
  },
};
