module.exports = {
  name: "Hushwren",
  slug: "hushwren-dev",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};
