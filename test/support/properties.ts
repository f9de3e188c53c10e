import fc from 'fast-check';

const PROPERTY_SEED = 20260831;

/** Runs `property` with a fixed seed, so that every run checks the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>) {
  fc.assert(property, { seed: PROPERTY_SEED });
}
