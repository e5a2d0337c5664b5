const { version } = require('../package.json');

module.exports = {
  name: 'Modicum',
  slug: 'modicum-dev',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/favicon.png') },
  experiments: { reactCompiler: true },
  plugins: [['expo-router', { sitemap: false }]],
};
