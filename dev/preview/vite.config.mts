import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { hasOfflineCookie } from './offlineCookie.mts';

const projectRoot = path.resolve(import.meta.dirname, '../..');
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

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
  preview: { port: previewPort },
  server: {
    host: '127.0.0.1',
    port: previewPort,
    strictPort: true,
    proxy: {
      '/dev/mail': apiUrl,
      '/api': {
        target: apiUrl,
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
