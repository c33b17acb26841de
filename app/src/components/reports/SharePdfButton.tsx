import { errorReplySchema, Refusal } from '@tikir/core/contract/refusal';
import type { PdfDocument } from '@tikir/core/documents/a4Document';
import type { Translate } from '@tikir/core/text/translate';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** The system's own errors are not in the reader's words. */
function explain(t: Translate, error: unknown): string {
  if (error instanceof Refusal) return error.toReply(t).message;
  if (error instanceof Error) return t('reports.pdfFailed');
  return errorReplySchema.safeParse(error).data?.message ?? t('reports.pdfFailed');
}

const nextFrameDrawn = (): Promise<void> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

export function SharePdfButton({
  makePdf,
}: {
  makePdf: () => PdfDocument | Promise<PdfDocument>;
}): ReactNode {
  const t = useT();
  const { sharePdf } = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  const share = async (): Promise<void> => {
    setFailure(undefined);
    setIsBusy(true);
    try {
      // Writing a long document holds up the screen, so the spinner is drawn first.
      await nextFrameDrawn();
      await sharePdf(await makePdf());
    } catch (error) {
      setFailure(explain(t, error));
    }
    setIsBusy(false);
  };
  return (
    <>
      <Banner text={failure} />
      <Button
        label={t(isBusy ? 'reports.preparingPdf' : 'reports.sharePdf')}
        icon={Share2}
        busy={isBusy}
        onPress={() => void share()}
      />
    </>
  );
}
