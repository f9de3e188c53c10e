import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist/web');

/** The Firebase CLI's project directory: generated config, backend bundle and logs. */
export const EMULATOR_DIRECTORY = path.join(DEV_DIRECTORY, 'dist/emulators');

/** The accounts and documents that `npm run dev` keeps between runs. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
