import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { buildCreate, buildDelete, buildUpdate } from '@/lib/documents/changes';
import { getContent } from '@/services/sync/queue/writes';
import { SyncEngine } from '@/services/sync/syncEngine';
import { INITIAL_SYNC_STATE } from '@/services/sync/syncStore';
import {
  buildGoal,
  buildMembership,
  buildPeriodTime,
  buildRecord,
  buildSchool,
  buildSemester,
  buildSlot,
  buildStudent,
  buildTimetable,
} from '@/test/support/builders';

import { FakeAttachmentStorage } from './fakeAttachmentStorage';
import { FakeStorage } from './fakeStorage';

export const TEACHER_IDS = ['teacher1', 'teacher2', 'teacher3'];

/** A school in which three teachers share one student, as [collection, document] pairs. */
export const SHARED_STUDENT_SCHOOL = [
  ['schools', buildSchool()],
  ...TEACHER_IDS.map((userId) => ['memberships', buildMembership({ userId })]),
  ['semesters', buildSemester({ active: true })],
  ...[1, 2, 3].map((number) => ['periodTimes', buildPeriodTime({ number })]),
  ['students', buildStudent({ name: 'Mina Kang', coTeacherIds: TEACHER_IDS.slice(1) })],
  ['timetables', buildTimetable()],
  ['goals', buildGoal({ text: 'Counts coins' })],
];

/** A sync engine on fake storage, with the edits that the tests make. */
export class TestClient {
  readonly createdEditIds: string[] = [];
  readonly attachmentStorage = new FakeAttachmentStorage();
  storage = new FakeStorage();
  store;
  engine: SyncEngine;
  connection;

  constructor(
    readonly userId: string,
    private readonly createConnection,
  ) {}

  get state() {
    return this.store.getState();
  }

  async start({ isOnline = true } = {}) {
    this.store = createStore(() => INITIAL_SYNC_STATE);
    const { userId, storage, attachmentStorage, store } = this;
    this.engine = new SyncEngine({
      userId,
      storage,
      attachmentStorage,
      store,
      createId: () => this.createEditId(),
    });
    await this.engine.start();
    this.connection = this.createConnection(isOnline);
    this.engine.connectServer(this.connection);
  }

  /** Models a killed app: writes that the old engine has not finished never reach the new storage. */
  async restart({ isOnline = this.connection.isOnline } = {}) {
    this.storage = new FakeStorage(new Map(this.storage.entries), this.storage.capacity);
    await this.engine.stop();
    await this.start({ isOnline });
  }

  getDocument(collection, id) {
    return this.state.tables[collection].byId.get(id);
  }

  updateGoal(fields) {
    return this.engine.saveEdits([
      { summary: 'Goal', change: buildUpdate('goals', this.getDocument('goals', 'goal1'), fields) },
    ]);
  }

  /** Creates or updates the record, or deletes it when `text` is null. */
  saveRecord(id: string, text: string | null) {
    const change = this.buildChange(
      'records',
      buildRecord({ id, authorId: this.userId }),
      text && { text },
    );
    return this.engine.saveEdits([{ summary: 'Record', change }]);
  }

  /** Sets Monday's subject for each period, deleting the slot where the subject is null. */
  saveSlots(subjectsByPeriod: Record<number, string | null>) {
    const children = Object.entries(subjectsByPeriod).map(([period, subject]) =>
      this.buildChange('slots', buildSlot({ period: Number(period) }), subject && { subject }),
    );
    const change = this.buildChange('timetables', buildTimetable(), { updatedBy: this.userId });
    return this.engine.saveEdits([{ summary: 'Timetable', change, children }]);
  }

  private createEditId() {
    const id = randomUUID();
    this.createdEditIds.push(id);
    return id;
  }

  private buildChange(collection, template, fields) {
    const current = this.getDocument(collection, template.id);
    if (!fields) return buildDelete(collection, current);
    return current
      ? buildUpdate(collection, current, fields)
      : buildCreate(collection, template.id, { ...getContent(template), ...fields });
  }
}
