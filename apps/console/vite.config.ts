import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  logLevel: 'warn',
  build: {
    // React, Mantine, the router and zod come to nearly this before compression.
    chunkSizeWarningLimit: 900,
    // zod must be configured before any chunk declares a schema.
    rolldownOptions: { output: { strictExecutionOrder: true } },
  },
});
