// What the app's Hermes has and the test's older one lacks. Add nothing that phones lack too, such as toSorted.
function at(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String]) Object.defineProperty(prototype, 'at', { value: at });

// This Hermes converts a BigInt of 2⁶³ or more to a wrong number, which Hermes mended in April 2023.
const OldNumber = Number;
globalThis.Number = Object.setPrototypeOf(
  (value) => OldNumber(typeof value === 'bigint' ? `${value}` : value),
  OldNumber,
);
