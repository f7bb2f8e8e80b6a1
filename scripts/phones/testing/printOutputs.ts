// Runs on Hermes.
import './newerBuiltIns';

import { outputsOf } from './outputs';

declare const JOB: string;
declare function print(line: string): void;

outputsOf(JSON.parse(JOB)).then(
  (outputs) => print(JSON.stringify(outputs)),
  (error) => print(JSON.stringify({ error: error.stack })),
);
