// Packages that publish only ES modules or untranspiled React Native source.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@lodev09",
  "@formatjs",
  "@iconify-icons",
]

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/(build|dist|server/.venv)/"],
  }
}

/** @type {import("jest").Config} */
module.exports = {
  projects: [createProject("ios"), createProject("android")],
}
