import {defineConfig} from 'vite';

export default defineConfig({
  // Relative addresses let the files be served from any folder of any web server.
  base: './',
  envDir: '..',
  // Whole names, so that no other FIREBASE_ setting can end up in the files.
  envPrefix: ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID'],
  build: {
    outDir: '../build/console',
    emptyOutDir: true,
    chunkSizeWarningLimit: 1500,
    rollupOptions: {
      // Material UI marks each file "use client", which means nothing without server rendering.
      onwarn(warning, warn) {
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') {
          warn(warning);
        }
      },
    },
  },
});
