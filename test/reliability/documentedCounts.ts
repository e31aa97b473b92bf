import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the number of failure points that docs/reliability.md states for `operationName`. */
export function getDocumentedCallCount(operationName) {
  const page = readFileSync(join(__dirname, '../../docs/reliability.md'), 'utf8');
  return Number(new RegExp(`^\\| ${operationName} +\\| +(\\d+) `, 'm').exec(page)?.[1]);
}
