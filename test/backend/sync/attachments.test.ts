import { buildCreate } from '@/lib/documents/changes';
import { getContent } from '@/services/sync/queue/writes';
import { buildMembership, buildRecord, buildSchool } from '@/test/support/builders';

import {
  getServerFirestore,
  startSyncedClient,
  waitUntil,
  writeServerDocuments,
} from './emulatorClients';

const ATTACHMENT = {
  id: 'attachment1',
  kind: 'document',
  name: 'Plan.pdf',
  mimeType: 'application/pdf',
  byteCount: 3,
};

function hasStoredUpload(client) {
  return [...client.storage.entries.keys()].some((key) => key.includes(':upload:'));
}

test.each([
  ['the subscription expires', ['schools', buildSchool({ subscriptionStatus: 'expired' })]],
  ['the author is removed', ['memberships', buildMembership({ status: 'removed' })]],
])('no chunk remains when %s during an upload', async (_event, revokingDocument) => {
  const client = await startSyncedClient();
  const { writeChunk } = client.connection;
  const revokeAccess = jest.fn(() => writeServerDocuments([revokingDocument]));
  client.connection.writeChunk = (chunk) => writeChunk(chunk).then(revokeAccess);

  await client.engine.stageAttachment(ATTACHMENT.id, new Uint8Array(ATTACHMENT.byteCount));
  const fields = getContent(buildRecord({ attachment: ATTACHMENT }));
  await client.engine.saveEdits([
    { summary: 'Record', change: buildCreate('records', 'record1', fields) },
  ]);
  await waitUntil(() => client.state.refusedEdits.length > 0 && !hasStoredUpload(client));

  expect(revokeAccess).toHaveBeenCalledTimes(1);
  expect((await getServerFirestore().collection('attachmentChunks').get()).size).toBe(0);
});
