export interface Count {
  passed: number;
  failed: number;
}

export type ReportReader = (json: string) => Count;

/** A suite that could not load counts as one failure. A skipped test has not passed, so it counts too. */
export const readJestReport: ReportReader = (json) => {
  const { numPassedTests, numTotalTests, numRuntimeErrorTestSuites } = JSON.parse(json);
  return { passed: numPassedTests, failed: numTotalTests - numPassedTests + numRuntimeErrorTestSuites };
};

export const readPlaywrightReport: ReportReader = (json) => {
  const { stats, errors } = JSON.parse(json);
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky + stats.skipped + errors.length };
};

/** A step without a report is one check. A step that failed never counts as having no failure. */
export function countOf(succeeded: boolean, reported?: Count): Count {
  const { passed, failed } = reported ?? { passed: Number(succeeded), failed: 0 };
  return { passed, failed: succeeded ? failed : Math.max(1, failed) };
}
