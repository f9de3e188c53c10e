import { renderPaperDocument, type PaperContent } from '@/lib/printing/paperLayout';
import { translate, type TranslationKey } from '@/locales/translate';
import { openPdfShareSheet, openPrintDialog, type PaperOutput } from '@/services/device/print';
import { reportError } from '@/services/errorReporting';

import { useSchoolDate } from '../schedule/useSchoolClock';
import { useSchool } from '../session/useSession';
import { useToast } from '../ui/useToast';

type PrintAction = (content: PaperContent) => Promise<void>;

interface PrintActions {
  printDocument: PrintAction;
  /** Null in a browser. */
  sharePdf: PrintAction | null;
}

/** The actions never reject: a failure is reported and shown as a toast. */
export function usePrint(): PrintActions {
  const { name: schoolName } = useSchool();
  const today = useSchoolDate();
  const { showToast } = useToast();

  function createAction(sendToOutput: PaperOutput, failureKey: TranslationKey): PrintAction {
    return async (content) => {
      try {
        await sendToOutput(renderPaperDocument(content, { schoolName, today }));
      } catch (error) {
        reportError(error);
        showToast(translate(failureKey), { tone: 'error' });
      }
    };
  }

  return {
    printDocument: createAction(openPrintDialog, 'printing.printFailed'),
    sharePdf: openPdfShareSheet && createAction(openPdfShareSheet, 'printing.shareFailed'),
  };
}
