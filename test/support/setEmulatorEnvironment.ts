import { EMULATOR_ENVIRONMENT } from '@/dev/settings';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
