module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoises components and hooks. It must run before any other plugin.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      { alias: { '@data': './src/data', '@domain': './src/domain', '@ui': './src/ui' } },
    ],
    'react-native-worklets/plugin',
  ],
};
