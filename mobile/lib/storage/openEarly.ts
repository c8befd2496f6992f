import { withDb } from './database';

// Opening takes another thread as long as the first screen's code takes this one. A failure is met again, and shown, at start-up.
withDb(() => Promise.resolve()).catch(() => undefined);
