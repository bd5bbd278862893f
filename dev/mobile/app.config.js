const createAppConfig = require("../../mobile/app.config");

module.exports = () => {
  // The release configuration's asset paths are relative to its own directory.
  const config = JSON.parse(
    JSON.stringify(createAppConfig()).replaceAll("./assets/", "../../mobile/assets/"),
  );
  return {
    ...config,
    platforms: [...config.platforms, "web"],
    plugins: config.plugins.filter((plugin) => plugin !== "./plugins/withReleaseSettingsCheck"),
    web: { favicon: config.icon },
    extra: { backendPort: process.env.PORT ?? 3000 },
  };
};
