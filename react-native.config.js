// `null` excludes a library from React Native's autolinking and codegen on that platform.
// Expo modules are excluded by `expo.autolinking` in package.json.
module.exports = {
	dependencies: {
		// iOS backs up to iCloud.
		'@react-native-google-signin/google-signin': { platforms: { ios: null } },
		// Its Android stub does not compile.
		'react-native-watch-connectivity': {
			platforms: { android: null, ...(process.env.DAYMARK_WATCH === '0' && { ios: null }) },
		},
	},
};
