// A browser calls worklets directly, so it needs none of the source text that phones evaluate.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? WEB_CONFIG
    : { presets: ['babel-preset-expo'] };
