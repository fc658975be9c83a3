import expoConfig from "eslint-config-expo/flat.js"
import prettierConfig from "eslint-config-prettier/flat"
import i18next from "eslint-plugin-i18next"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import { configs as typescriptConfigs } from "typescript-eslint"

/** From the top down. A directory imports only from its own layer and the layers below. */
const LAYERS = [
  ["app"],
  ["widgets"],
  ["components"],
  ["api", "stores", "streaming", "monitoring"],
  ["media", "services", "modules"],
  ["utils"],
]
const SOURCE_FILES = LAYERS.flat().map((name) => `${name}/**/*.{ts,tsx}`)
const TEST_FILES = ["**/__tests__/**", "test/**"]

const layerZones = LAYERS.map((directories, index) => ({
  target: directories.map((name) => `./${name}`),
  from: ["dev", "test", ...LAYERS.slice(0, index).flat()].map(
    (name) => `./${name}`,
  ),
}))

export default defineConfig([
  globalIgnores([
    "**/.expo",
    "**/public/runtime",
    "android",
    "api/schema.ts",
    "build",
    "dist",
    "ios",
    "playwright-report",
    "server",
    "test-results",
    "training",
  ]),
  expoConfig,
  { files: ["**/*.{ts,tsx}"], extends: [typescriptConfigs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // Metro loads assets through require().
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.(ttf|wav|wasm|png|tflite)$"] },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: [...SOURCE_FILES, "index.ts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "./index.ts", from: "./dev" }] },
      ],
    },
  },
  {
    files: ["streaming/**", "monitoring/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-*", "expo", "expo-*", "@react-native*"] },
      ],
    },
  },
  {
    files: ["app/**/*.tsx", "components/**/*.tsx", "widgets/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
          message: "On a phone, a string outside <Text> is an error.",
        },
      ],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              ".*[lL]abel",
              "accessibilityHint",
              "title",
              "description",
              "placeholder",
              "text",
              "message",
              "footer",
              "error",
            ],
          },
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    // jest.mock factories and isolated modules need require().
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["e2e/**"],
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    rules: { "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.config.js", "**/*.mjs", "scripts/*.js"],
    languageOptions: { globals: globals.node },
  },
  prettierConfig,
])
