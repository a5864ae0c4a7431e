import { expect, test } from 'vitest';
import * as z from 'zod';

import { parseInput } from '../../src/http/validation';

const schema = z.object({
  decision: z.enum(['approve', 'query']),
  items: z.array(z.object({ available: z.boolean() })).optional(),
});

test.each([
  [[], 'The request body must be of type object.'],
  [{}, 'decision is required.'],
  [{ decision: 'reject' }, 'decision must be one of: approve, query.'],
  [{ decision: 'query', items: [{ available: 'yes' }] }, 'items.0.available must be of type boolean.'],
])('the error for %j names the field and what it accepts', (value, message) => {
  expect(() => parseInput(schema, value)).toThrow(message);
});
