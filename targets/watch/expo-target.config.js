/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "SunpatchWatch",
  displayName: "Sunpatch",
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/images/icon.png",
  frameworks: ["WatchConnectivity"],
  colors: { $accent: "#FFB43C" },
}
