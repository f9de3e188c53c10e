import { initializeApp } from 'firebase-admin/app';

import { createBackend } from '@/backend/src/createBackend';

import { localPushSender } from '../push/localPushSender';
import { DEV_PORTS, LOOPBACK_HOST } from '../settings';

initializeApp();

module.exports = createBackend({
  pushSender: localPushSender,
  smtp: { from: 'Stepbell <no-reply@stepbell.test>', host: LOOPBACK_HOST, port: DEV_PORTS.smtp },
});
