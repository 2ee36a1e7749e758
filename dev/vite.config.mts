import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({ babel: { plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'] } }),
  ],
  resolve: { tsconfigPaths: true },
  server: { port: 5173, strictPort: true },
  build: { outDir: '../build/preview', emptyOutDir: true, chunkSizeWarningLimit: Infinity },
  clearScreen: false,
});
