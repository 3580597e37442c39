import { authenticateCaller, type Caller } from '../auth/callers.js';
import type { Database } from '../database/pool.js';
import { runReadTransaction } from '../database/transaction.js';
import { exportedFileSchema } from '../exports/exportedFile.js';
import { defineRoute, type Route } from '../http/route.js';
import { assertReadAccess } from '../teams/access.js';
import { exportReportCsv, exportReportPdf } from './exports.js';
import { selectPeriod } from './periods.js';
import { readPersonReport, readTeamReport, readWeekReport } from './reports.js';
import {
  exportQuerySchema,
  personQuerySchema,
  personReportSchema,
  teamQuerySchema,
  teamReportSchema,
  weekQuerySchema,
  weekReportSchema,
} from './schemas.js';

interface ReportRoute<Query, Result> extends Pick<
  Route<Caller, unknown, Query, unknown, Result>,
  'path' | 'summary' | 'query' | 'result'
> {
  readReport(
    database: Database,
    query: NoInfer<Query>,
    now: Date,
  ): Promise<NoInfer<Result>>;
}

/** Checks the caller's access, then reads the report from one database snapshot. */
function defineReportRoute<
  Query extends { team_id: string; consumer_id?: string },
  Result,
>({ readReport, ...route }: ReportRoute<Query, Result>): Route {
  return defineRoute({
    ...route,
    method: 'get',
    authenticate: authenticateCaller,
    async handle({ caller, query }, { pool, clock }) {
      await assertReadAccess(pool, caller, query);
      return runReadTransaction(pool, async database => {
        // The planner overestimates generate_series, and would compile for longer than the query runs.
        await database.query('SET LOCAL jit = off');
        return readReport(database, query, clock.getTime());
      });
    },
  });
}

export const reportRoutes = [
  defineReportRoute({
    path: '/reports/team',
    summary: "Read each person's latest week and weekly completion rates",
    query: teamQuerySchema,
    result: teamReportSchema,
    readReport: readTeamReport,
  }),
  defineReportRoute({
    path: '/reports/person',
    summary: "Read one person's figures by week and by task",
    query: personQuerySchema,
    result: personReportSchema,
    readReport: async (database, query, now) =>
      readPersonReport(database, await selectPeriod(database, query, now)),
  }),
  defineReportRoute({
    path: '/reports/week',
    summary: "Read the days and items behind one week's figures",
    query: weekQuerySchema,
    result: weekReportSchema,
    readReport: readWeekReport,
  }),
  defineReportRoute({
    path: '/reports/pdf',
    summary: 'Export a report as a PDF with one page per person',
    query: exportQuerySchema,
    result: exportedFileSchema,
    readReport: exportReportPdf,
  }),
  defineReportRoute({
    path: '/reports/csv',
    summary: 'Export a report as CSV with one row per person and week',
    query: exportQuerySchema,
    result: exportedFileSchema,
    readReport: exportReportCsv,
  }),
];
