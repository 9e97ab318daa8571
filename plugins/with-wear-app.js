const { cp, rm } = require('node:fs/promises');
const { join } = require('node:path');

const { CodeGenerator, withDangerousMod, withSettingsGradle } = require('expo/config-plugins');

function withWearSettings(config, isEnabled) {
	return withSettingsGradle(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: isEnabled ? "include ':wear'" : "expoAutolinking.exclude = ['wear-data-layer']",
			tag: 'wear-app',
			comment: '//',
			anchor: /expoAutolinking\.useExpoModules\(\)/,
			offset: 0,
		}).contents;
		return modConfig;
	});
}

function withWearSources(config, isEnabled) {
	return withDangerousMod(config, [
		'android',
		async (modConfig) => {
			const { projectRoot, platformProjectRoot } = modConfig.modRequest;
			const moduleDirectory = join(platformProjectRoot, 'wear');
			await rm(moduleDirectory, { recursive: true, force: true });
			if (isEnabled) {
				const iconPath = join(
					moduleDirectory,
					'src/main/res/mipmap-xxxhdpi/ic_launcher.png',
				);
				await cp(join(projectRoot, 'targets/wear'), moduleDirectory, { recursive: true });
				await cp(join(projectRoot, modConfig.icon), iconPath);
			}
			return modConfig;
		},
	]);
}

/**
 * Adds targets/wear to the Android project as the Gradle module `:wear`. When `isEnabled` is false,
 * leaves out that module and the phone's modules/wear-data-layer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ isEnabled: boolean }>}
 */
module.exports = function withWearApp(config, { isEnabled }) {
	return withWearSources(withWearSettings(config, isEnabled), isEnabled);
};
