import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { mintSubscriptionCode } from '../subscriptionCodes';
import { parseMintArguments } from './mintArguments';

const USAGE = 'Options: --project PROJECT_ID --school NAME --seats COUNT --ends YYYY-MM-DD';

async function main(): Promise<void> {
  const { projectId, terms } = parseMintArguments(process.argv.slice(2), Date.now());
  const firestore = getFirestore(initializeApp({ projectId }));
  console.log(await mintSubscriptionCode(firestore, terms));
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
