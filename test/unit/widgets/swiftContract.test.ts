import { mapValues } from 'es-toolkit/object';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createWidgetSnapshot } from '@/lib/widgets/snapshot';
import { translate } from '@/locales/translate';
import { buildSlot } from '@/test/support/builders';
import { buildUserSchedule } from '@/test/support/userSchedules';

const TARGET_DIRECTORY = 'targets/widgets';
const JSON_TYPES_BY_SWIFT_TYPE = { String: 'string', Int: 'number', Double: 'number' };

const swiftSource = readdirSync(TARGET_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map((fileName) => readFileSync(path.join(TARGET_DIRECTORY, fileName), 'utf8'))
  .join('\n');

const snapshot = createWidgetSnapshot(buildUserSchedule({ slots: [buildSlot()] }), '2026-09-14');
const [week] = snapshot.weeks;

function parseStructFields(structName: string): Record<string, string> {
  const [, structBody] = swiftSource.match(`struct ${structName}: Decodable[^{]*{([^}]*)}`);
  const fields = [...structBody.matchAll(/let (\w+): (\S+)/g)];
  return Object.fromEntries(fields.map(([, name, swiftType]) => [name, swiftType]));
}

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

function getExpectedJsonType(swiftType: string, value: unknown): string {
  if (swiftType.endsWith('?') && value === null) return 'null';
  return swiftType.startsWith('[') ? 'array' : JSON_TYPES_BY_SWIFT_TYPE[swiftType.replace('?', '')];
}

test.each([
  ['WidgetSnapshot', 'the snapshot', snapshot],
  ['WidgetWeek', 'a week', week],
  ['WidgetPeriod', 'a period', week.periods[0]],
  ['WidgetDay', 'a school day', week.days[0]],
  ['WidgetDay', 'a weekend day', week.days[6]],
  ['WidgetSlot', 'a slot', week.days[0].slots[0]],
])('the Swift struct %s has the fields and types of %s', (structName, _description, value) => {
  const expectedTypes = mapValues(parseStructFields(structName), (swiftType, name) =>
    getExpectedJsonType(swiftType, value[name]),
  );
  expect(mapValues(value, getJsonType)).toEqual(expectedTypes);
});

test.each(['noTimetable', 'expired', 'thisWeek', 'noLessonsThisWeek'])(
  'the Swift source has the text of widgets.%s',
  (key) => {
    expect(swiftSource).toContain(`"${translate(`widgets.${key}`)}"`);
  },
);
