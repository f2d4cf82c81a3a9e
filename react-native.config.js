module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  dependencies: {
    // Its own build phase fails without Google's config file.
    // ios/scripts/add-firebase.sh does the same work when the file is there.
    '@react-native-firebase/crashlytics': {
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
