import type { Pool } from 'pg';
import { authenticateCaller, type Caller } from '../auth/callers.js';
import { exportedFileSchema } from '../exports/exportedFile.js';
import { defineRoute, type Route } from '../http/route.js';
import { assertReadAccess } from '../teams/access.js';
import { exportReportCsv, exportReportPdf } from './exports.js';
import { readPersonReport } from './personReport.js';
import {
  exportQuerySchema,
  personQuerySchema,
  personReportSchema,
  teamQuerySchema,
  teamReportSchema,
  weekQuerySchema,
  weekReportSchema,
} from './schemas.js';
import { readTeamReport } from './teamReport.js';
import { runReportTransaction } from './transactions.js';
import { readWeekReport } from './weekReport.js';

interface ReportRoute<Query, Result> extends Pick<
  Route<Caller, unknown, Query, unknown, Result>,
  'path' | 'summary' | 'query' | 'result'
> {
  readReport(
    pool: Pool,
    query: NoInfer<Query>,
    now: Date,
  ): Promise<NoInfer<Result>>;
}

/** Checks the caller's access, then reads the report. */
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
      return readReport(pool, query, clock.getTime());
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
    readReport: (pool, query, now) =>
      runReportTransaction(pool, database =>
        readPersonReport(database, query, now),
      ),
  }),
  defineReportRoute({
    path: '/reports/week',
    summary: "Read the days and items behind one week's figures",
    query: weekQuerySchema,
    result: weekReportSchema,
    readReport: (pool, query, now) =>
      runReportTransaction(pool, database =>
        readWeekReport(database, query, now),
      ),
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
