module.exports = function createBabelConfig(api) {
  const isTest = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest runs CommonJS, where import() needs a transform.
    plugins: isTest ? ['babel-plugin-dynamic-import-node'] : [],
  };
};
