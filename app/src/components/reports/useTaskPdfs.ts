import type { TaskLogQuery, TaskReport } from '@tikir/core/contract/taskReport';
import type { PdfDocument } from '@tikir/core/documents/a4Document';
import { LIMITS } from '@tikir/core/limits';
import { checkLines, checkTaskLines } from '@tikir/core/reports/lineLimit';
import type { Subject } from '@tikir/core/reports/reportDocument';
import { logDocument, taskDocument } from '@tikir/core/reports/taskDocument';
import { chosenName, countAll } from '@tikir/core/reports/taskOverview';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { useTaskLogForPdfMutation, useTaskReportForPdfMutation } from '../../store/api/reports';

/** Each takes the figures on the screen, by which too long a PDF is refused at once, and reads its own afresh. */
interface TaskPdfs {
  byPerson: (shown: TaskReport) => Promise<PdfDocument>;
  asLog: (shown: TaskReport) => Promise<PdfDocument>;
}

export function useTaskPdfs(asked: TaskLogQuery): TaskPdfs {
  const t = useT();
  const { workspace } = useWorkspace();
  const [readItemised] = useTaskReportForPdfMutation();
  const [readLog] = useTaskLogForPdfMutation();
  const subjectOf = (report: TaskReport): Subject & TaskLogQuery => ({
    ...asked,
    workspace,
    person: chosenName(report, asked),
  });

  return {
    byPerson: async (shown) => {
      checkTaskLines(shown);
      return taskDocument(t, subjectOf(shown), await readItemised(asked).unwrap());
    },
    asLog: async (shown) => {
      checkLines(asked.state ? shown.totals[asked.state] : countAll(shown.totals));
      const log = await readLog({ ...asked, limit: LIMITS.pdfLines }).unwrap();
      return logDocument(t, subjectOf(shown), log);
    },
  };
}
