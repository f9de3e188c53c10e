import { createUniqueId } from './database';

/** Each school slows the emulator's queries in its project, but each project compiles the rules. */
const TESTS_PER_PROJECT = 6;

const workerId = createUniqueId();
let testCount = 0;

/** Returns the id of a Firestore project that no concurrent test uses. Call it once per test. */
export function acquireWorkerProjectId(): string {
  const projectIndex = Math.floor(testCount / TESTS_PER_PROJECT);
  testCount += 1;
  return `demo-${workerId}-${projectIndex}`;
}
