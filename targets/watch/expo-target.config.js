/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
	type: 'watch',
	name: 'DaymarkWatch',
	displayName: 'Daymark',
	bundleIdentifier: '.watch',
	deploymentTarget: '10.0',
	icon: '../../assets/icon.png',
	frameworks: ['SwiftUI', 'WatchConnectivity'],
};
