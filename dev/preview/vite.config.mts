import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { ports } from '../ports.ts';
import { hasOfflineCookie } from './offlineCookie.ts';

const projectRoot = path.resolve(import.meta.dirname, '../..');

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } }),
  ],
  css: { postcss: { plugins: [tailwindcss(path.join(projectRoot, 'tailwind.config.js'))] } },
  build: {
    outDir: path.join(projectRoot, 'dist/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 20_000,
  },
  preview: { port: ports.preview },
  server: {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${ports.api}`,
        ws: true,
        rewrite: url => url.replace(/^\/api/, ''),
        bypass(request) {
          if (hasOfflineCookie(request.headers.cookie ?? '')) {
            request.socket.destroy();
            return false;
          }
        },
      },
    },
  },
});
