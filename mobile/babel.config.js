// The plugin leaves the unused components of Paper out of the bundle. Importing one of Paper's
// own themes would bring them all back.
module.exports = { presets: ["babel-preset-expo"], plugins: ["react-native-paper/babel"] };
