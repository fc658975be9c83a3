// Packages that publish only ES modules, untranspiled React Native source or font files.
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
  "uuid",
]

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, babelOptions] = transform["\\.[jt]sx?$"]
  // Components run through the React Compiler, as they do in a build.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true }
  const transformer = [babelJest, { ...babelOptions, caller }]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: { "\\.[jt]sx?$": transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/(build|dist|server/.venv|training)/"],
  }
}

/** @type {import("jest").Config} */
module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // With a cold cache, a file's first render includes transpiling React Native's lazy modules.
  testTimeout: 120_000,
}
