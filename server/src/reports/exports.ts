import type { Pool } from 'pg';
import type { Database } from '../database/pool.js';
import {
  createCsvFile,
  type CsvColumns,
  type ExportedFile,
} from '../exports/exportedFile.js';
import { selectScopeName } from '../exports/queries.js';
import { ApiError } from '../http/errors.js';
import { renderReportPdf } from './pdf/document.js';
import { type Period, selectPeriods } from './periods.js';
import { readPersonSummary, readWeeks } from './personReport.js';
import type { ReportQuery, ReportWeek } from './schemas.js';
import { readConcurrently } from './transactions.js';

type CsvRow = ReportWeek & { display_name: string };

const CSV_COLUMNS: CsvColumns<CsvRow> = {
  Person: row => row.display_name,
  'Week of': row => row.week_start,
  'Week finished': row => (row.is_current ? 'No' : 'Yes'),
  'Completed (%, mean of days)': row => row.figures.completion_percent,
  'Prompts per task': row => row.figures.average_prompts,
  'On time (%)': row => row.figures.on_time_percent,
  'Items on the list': row => row.counts.item_count,
  'Items done': row => row.counts.completion_count,
  Prompts: row => row.counts.prompt_count,
  'Timed items': row => row.counts.timed_count,
  'Timed items done on time': row => row.counts.on_time_count,
};

async function selectExportScope(
  database: Database,
  query: ReportQuery,
  now: Date,
): Promise<{ periods: Period[]; baseName: string }> {
  const periods = await selectPeriods(database, query, now);
  if (!periods[0]) {
    throw new ApiError(
      'not_found',
      `no consumer of team ${query.team_id} matches the query`,
    );
  }
  const name = await selectScopeName(database, query);
  return {
    periods,
    baseName: `Steplark report - ${name} - ${periods[0].today}`,
  };
}

async function readCsvRows(
  database: Database,
  period: Period,
): Promise<CsvRow[]> {
  const { weeks } = await readWeeks(database, period);
  return weeks.map(week => ({ ...week, display_name: period.display_name }));
}

export async function exportReportCsv(
  pool: Pool,
  query: ReportQuery,
  now: Date,
): Promise<ExportedFile> {
  const { periods, baseName } = await selectExportScope(pool, query, now);
  const rows = [];
  for await (const personRows of readConcurrently(pool, periods, readCsvRows)) {
    rows.push(...personRows);
  }
  return createCsvFile(baseName, CSV_COLUMNS, rows);
}

export async function exportReportPdf(
  pool: Pool,
  query: ReportQuery,
  now: Date,
): Promise<ExportedFile> {
  const { periods, baseName } = await selectExportScope(pool, query, now);
  const teamName = await selectScopeName(pool, { team_id: query.team_id });
  const pages = readConcurrently(pool, periods, async (database, period) => ({
    teamName,
    period,
    report: await readPersonSummary(database, period),
  }));
  return {
    file_name: `${baseName}.pdf`,
    mime_type: 'application/pdf',
    content_base64: (await renderReportPdf(baseName, pages)).toString('base64'),
  };
}
