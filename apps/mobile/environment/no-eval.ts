import { z } from 'zod';

// The browser build's content security policy forbids eval, which zod would try as soon as a schema is declared.
z.config({ jitless: true });
