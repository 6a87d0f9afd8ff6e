module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
  ],
  // Metro and Vite implement `import()`; Jest's CommonJS runtime does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    {
      // Metro rejects the `import(url)` with which zip.js would load a custom codec.
      test: fileName => Boolean(fileName?.includes('@zip.js')),
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ],
};
