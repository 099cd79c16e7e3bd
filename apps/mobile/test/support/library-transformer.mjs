// Babel takes a minute a platform to prepare the libraries for Node. esbuild does it in seconds.
import { transformSync } from 'esbuild';

const createTransformer = ({ platform }) => ({
  process: (source, file) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
      format: 'cjs',
      supported: { 'dynamic-import': false },
      // As Expo's and NativeWind's Babel presets have it.
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      jsx: 'automatic',
      jsxImportSource: 'react-native-css-interop',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
});

export default { createTransformer };
