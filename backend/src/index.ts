import { initializeApp } from 'firebase-admin/app';

import { createBackend } from './createBackend';
import { readSmtpSettings } from './settings';

initializeApp();

// Firebase deploys each property of the CommonJS exports as a function.
module.exports = createBackend({ smtp: readSmtpSettings(process.env) });
