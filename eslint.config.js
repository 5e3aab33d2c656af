const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

const DEV_AND_TEST = {
  regex: "^(\\.\\./)+(dev|test|bench|scripts)/",
  message: "The app works with dev/ and test/ deleted.",
};
const NODE = { group: ["node:*"], message: "This code runs on the phone." };
const CLIENT = { regex: "^@/|^(\\.\\./)+client/", message: "Imports point from client to here." };
const MODULES = {
  regex: "^@modules/|^(\\.\\./)+modules/",
  message: "Only entry points and adapters (client/lib/phone) import modules.",
};
const UI = {
  regex: "^(react|expo|@expo|@react)|^zustand$",
  message: "Rules and the engine know nothing of React or Expo.",
};

const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });
const notOnHermes = { message: "Hermes, the phone's JavaScript engine, lacks it." };

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "test-results"]),
  expo,
  prettier,
  { rules: { "no-empty": "error", eqeqeq: "error" } },
  {
    files: ["**/*.config.js", "**/app.plugin.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{client,shared,modules}/**/*.{ts,tsx}"],
    rules: {
      ...forbidImports(DEV_AND_TEST, NODE, MODULES),
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "The app never asks whether it runs in development." },
        ...["WebAssembly", "Worker", "SharedArrayBuffer", "Float16Array", "Buffer"].map((name) => ({
          name,
          ...notOnHermes,
        })),
      ],
      "no-restricted-properties": [
        "error",
        { object: "Intl", property: "Segmenter", ...notOnHermes },
        { object: "Object", property: "groupBy", ...notOnHermes },
        ...["toSorted", "fromBase64", "toBase64"].map((property) => ({ property, ...notOnHermes })),
      ],
    },
  },
  { files: ["client/index.ts", "client/lib/phone/**"], rules: forbidImports(DEV_AND_TEST, NODE) },
  { files: ["shared/**"], rules: forbidImports(DEV_AND_TEST, NODE, CLIENT, MODULES, UI) },
  { files: ["modules/**/*.ts"], rules: forbidImports(DEV_AND_TEST, NODE, CLIENT) },
  { files: ["modules/speech-engine/**"], rules: forbidImports(DEV_AND_TEST, NODE, CLIENT, UI) },
]);
