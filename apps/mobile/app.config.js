// Adds the path under which the server hosts the web build. Phones have no such prefix.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
