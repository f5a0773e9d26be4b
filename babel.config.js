// A browser calls worklets directly, so it needs none of the source text that phones evaluate.
const WEB_CONFIG = {
  presets: [['babel-preset-expo', { worklets: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

// React Compiler would move a callback out of its worklet, where the UI thread cannot call it.
const reactCompilerOptions = { environment: { enableFunctionOutlining: false } };
const PHONE_CONFIG = {
  presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? WEB_CONFIG : PHONE_CONFIG;
