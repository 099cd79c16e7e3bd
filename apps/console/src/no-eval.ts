import { z } from 'zod';

// The page's content security policy forbids the `new Function` with which zod would compile its schemas.
z.config({ jitless: true });
