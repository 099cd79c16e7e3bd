import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  logLevel: 'warn',
  build: {
    // One bundle, mostly React, Mantine and zod. Loading each page apart made every first visit to it wait.
    chunkSizeWarningLimit: 1400,
  },
});
