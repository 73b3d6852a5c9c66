import { DAY_COLORS } from '../../constants/colors.js';
import { buildEntriesCsv } from '../../domain/export/buildEntriesCsv.js';
import { buildFileName } from '../../domain/export/fileNames.js';
import { addCalendarDays } from '../../domain/log/dayInterval.js';
import { buildReportHtml } from '../../domain/report/buildReportHtml.js';
import { PAGE_MARGIN_POINTS } from '../../domain/report/reportStyles.js';
import { parseCalendarDate, toCalendarDate } from '../../domain/time.js';
import { runInSlices } from './runInSlices.js';

/** Each action builds a file and opens the share sheet, and rejects if either fails. */
export const createShareActions = ({ clock, database, documents, sharing }) => ({
  async shareExport({ child, preferences: { decimalSeparator } }) {
    const entries = await database.listRecords('entries', { childId: child.id });
    const uri = await documents.writeTextFile({
      fileName: buildFileName({ child, label: 'log', extension: 'csv', now: clock.now() }),
      text: await runInSlices(buildEntriesCsv({ child, entries, decimalSeparator })),
    });
    await sharing.shareFile({ uri, mimeType: 'text/csv', title: `${child.name}’s log` });
  },

  async shareReport({ child, dayCount, preferences }) {
    const now = clock.now();
    // The day before the period can have a sleep that crosses midnight.
    const from = parseCalendarDate(addCalendarDays(toCalendarDate(now), -dayCount));
    const entries = await database.listRecords('entries', { childId: child.id, from });
    const uri = await documents.printPdf({
      fileName: buildFileName({ child, label: 'report', extension: 'pdf', now }),
      html: buildReportHtml({ child, entries, dayCount, now, preferences, colors: DAY_COLORS }),
      marginPoints: PAGE_MARGIN_POINTS,
    });
    await sharing.shareFile({ uri, mimeType: 'application/pdf', title: `${child.name}’s report` });
  },
});
