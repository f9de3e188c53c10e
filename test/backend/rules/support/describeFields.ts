import { purgeDocument } from './database';
import type { TestDocument } from './documents';
import { expectInvalidFields } from './requests';
import type { ValueCase } from './valueCases';

/** Declares one test per case. Each creates `sample`, or updates it if it is a school. */
export function describeFields(sample: TestDocument, casesByField: Record<string, ValueCase[]>) {
  describe.each(Object.entries(casesByField))(`${sample.collection}.%s`, (field, cases) => {
    test.each(cases)('denies %s', async (_, invalidValue, validValue) => {
      if (sample.collection !== 'schools') await purgeDocument(sample);
      await expectInvalidFields(sample, { [field]: invalidValue }, { [field]: validValue });
    });
  });
}
