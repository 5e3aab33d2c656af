const path = require("node:path");

/** Registers a bundled file as Metro does. Its hash is its path, by which the stand-in finds it. */
exports.process = (_source, file) => {
  const { name, ext } = path.parse(file);
  const asset = {
    name,
    type: ext.slice(1),
    hash: file,
    httpServerLocation: "/assets",
    scales: [1],
  };
  return {
    code: `module.exports = require("@react-native/assets-registry/registry").registerAsset(${JSON.stringify(asset)});`,
  };
};
