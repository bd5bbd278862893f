// The plugin leaves the unused components of Paper out of the bundle.
module.exports = { presets: ["babel-preset-expo"], plugins: ["react-native-paper/babel"] };
