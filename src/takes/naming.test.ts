import * as fc from 'fast-check';

import { safeFileName } from '../core/fileName';
import { defaultName, uniqueName } from './naming';

const anyText = fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' });

test('the default name is the local date and time', () => {
  expect(defaultName(new Date(2027, 0, 6, 9, 5, 3).toISOString())).toBe('2027-01-06 09:05:03');
});

test('a duplicate gets a number, spaces are trimmed, and nothing is refused', () => {
  expect(uniqueName('  Hi ', (name) => ['Hi', 'Hi (2)'].includes(name))).toBe('Hi (3)');
  expect(() => uniqueName(' \t', () => false)).toThrow('EMPTY_NAME');
});

test('names stay unique, whole and within 60 characters', () => {
  const property = fc.property(
    anyText.filter((text) => text.trim() !== ''),
    (wanted) => {
      const taken = new Set();
      for (let count = 0; count < 12; count++)
        taken.add(uniqueName(wanted, (name) => taken.has(name)));
      expect(taken.size).toBe(12);
      for (const name of taken)
        expect(Array.from(name).length <= 60 && name.isWellFormed()).toBe(true);
    },
  );
  fc.assert(property, { seed: 3 });
});

test('any name gives a file name that every system accepts', () => {
  const property = fc.property(
    fc.oneof(anyText, fc.string(), fc.constantFrom('..', 'CON', 'nul.x')),
    (name) => {
      const fileName = safeFileName(name, 'm4a');
      expect(fileName).toMatch(/^(?!con\.|nul\.)[^.<>:"/\\|?*][^<>:"/\\|?*]*\.m4a$/i);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
