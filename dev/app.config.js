/** A second Expo project root. It runs the phone app in a browser, with stand-ins for the device. */
module.exports = {
  name: "Kerbline",
  slug: "kerbline",
  platforms: ["web"],
  experiments: { reactCompiler: true },
};
