import handler from './handler.js';

Deno.serve(handler);
