// Jest runs only test/entry, which needs React Native itself. Vitest runs the rest.
const ASSETS = "\\.(bin|png|ttf)$";

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    presets: ["expo/internal/babel-preset"],
    plugins: ["@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    displayName: platform,
    roots: ["<rootDir>/test/entry"],
    testMatch: ["**/*.jest.ts"],
    testEnvironment: "<rootDir>/test/entry/environment.js",
    haste: preset.haste,
    resolver: preset.resolver,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: {
      ...require("jest-expo/jest-preset").moduleNameMapper,
      // The library's own build of the same source, which Babel need not go through.
      "^@shopify/react-native-skia$": "@shopify/react-native-skia/lib/commonjs",
    },
    setupFiles: [...preset.setupFiles, "<rootDir>/test/entry/setup.ts"],
    transform: {
      [ASSETS]: "<rootDir>/test/entry/asset-transformer.js",
      "\\.[jt]sx?$": ["babel-jest", babel],
    },
    // To Expo's list, which is a negative match, add the packages that ship only ES modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@scure|mediabunny|n2words|onnxruntime-react-native|pbf|"),
    ),
  };
}

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 300_000 };
