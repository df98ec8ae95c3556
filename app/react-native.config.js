module.exports = {
  dependencies: {
    // Its iOS code references the photo library, which would need a permission text that is untrue
    // for this app. React Native's own Share can share a file on iOS.
    'react-native-share': { platforms: { ios: null } },
  },
};
