function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // make-plural ships only ES modules, so it joins the preset's list of transformed packages.
    transformIgnorePatterns: [packagePattern.replace('(?!(', '(?!(make-plural|'), ...otherPatterns],
  };
}

// A device zone that differs from every test profile's exposes any use of the device's zone.
process.env.TZ = 'America/Los_Angeles';

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
