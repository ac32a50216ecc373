import { removeIntlBeyondHermes } from '@/test/support/hermes';

// A file of its own, so that it runs before any of the app is imported.
removeIntlBeyondHermes();
