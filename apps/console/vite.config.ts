import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  logLevel: 'warn',
  build: {
    chunkSizeWarningLimit: 700,
    // zod must be configured before any chunk declares a schema.
    rolldownOptions: { output: { strictExecutionOrder: true } },
  },
});
