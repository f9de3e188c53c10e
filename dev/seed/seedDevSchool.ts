import moment from 'moment';

import { mintSubscriptionCode } from '@/backend/src/subscriptionCodes';
import { getZonedDateTime } from '@/lib/time/zones';

import { getAdminFirestore } from './adminApp';
import { buildSampleSchool } from './sample/buildSampleSchool';
import type { SeedAccount } from './types';
import { writeSchool } from './writeSchool';

export interface DevSeedResult {
  accounts: SeedAccount[];
  subscriptionCode: string;
}

/** Writes the sample school unless it exists, and mints an unused subscription code. */
export async function seedDevSchool(): Promise<DevSeedResult> {
  const firestore = getAdminFirestore();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getZonedDateTime(Date.now(), timeZone).date;
  const school = buildSampleSchool({ today, timeZone });

  const snapshot = await firestore.collection('schools').doc(school.schoolId).get();
  if (!snapshot.exists) await writeSchool(school);

  const subscriptionCode = await mintSubscriptionCode(firestore, {
    schoolName: 'Riverside Elementary',
    seatLimit: 15,
    endsAt: moment().add(1, 'year').valueOf(),
  });
  return { accounts: Object.values(school.accounts), subscriptionCode };
}
