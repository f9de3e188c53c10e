import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createBackend } from '@/backend/src/createBackend';

import { localPushSender } from '../push/localPushSender';
import { DEV_PORTS, LOOPBACK_HOST } from '../settings';
import { EMULATOR_FIRESTORE_SETTINGS } from './emulatorSettings';

initializeApp();
getFirestore().settings(EMULATOR_FIRESTORE_SETTINGS);

module.exports = createBackend({
  pushSender: localPushSender,
  smtp: { from: 'Stepbell <no-reply@stepbell.test>', host: LOOPBACK_HOST, port: DEV_PORTS.smtp },
});
