// Only the builders are exported here, so that component tests do not load firebase-admin.
export { SEED_PASSWORD } from './assembleSchool';
export { buildEmptySchool, type EmptySchool, type EmptySchoolOptions } from './buildEmptySchool';
export {
  buildGeneratedSchool,
  type GeneratedSchool,
  type GeneratedSchoolOptions,
} from './generated/buildGeneratedSchool';
export { buildSampleSchool, type SampleSchool } from './sample/buildSampleSchool';
export type { SeedAccount, SeededSchool, SeedOptions } from './types';
