import ImageDown from 'lucide-react-native/icons/image-down';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useImageExport } from '@/hooks/export/useImageExport';
import { usePrint } from '@/hooks/printing/usePrint';
import { useSchool } from '@/hooks/session/useSession';
import type { GridDocument } from '@/lib/export/gridDocument';
import { renderGridPaperContent } from '@/lib/export/gridHtml';
import { translate } from '@/locales/translate';
import { openAppSettings } from '@/services/device/systemSettings';

import { OffscreenPage } from './OffscreenPage';
import { PagePreview } from './PagePreview';

interface ExportSheetProps {
  document: GridDocument;
  onClose: () => void;
}

/** Saves or prints `document`. It needs neither write access nor a connection. */
export function ExportSheet({ document, onClose }: ExportSheetProps): ReactElement {
  const schoolName = useSchool().name;
  const { printDocument } = usePrint();
  const { isExporting, failure, startSave, startShare, exportView } = useImageExport(
    document.title,
    onClose,
  );

  const footer = (
    <>
      {startShare && (
        <Button
          icon={Share}
          label={translate('common.share')}
          disabled={isExporting}
          onPress={startShare}
        />
      )}
      <Button
        variant={startShare ? 'secondary' : 'primary'}
        icon={ImageDown}
        label={translate('exporting.saveImage')}
        isLoading={isExporting}
        onPress={startSave}
      />
      <Button
        variant="secondary"
        icon={Printer}
        label={translate('common.print')}
        onPress={() => printDocument(renderGridPaperContent(document))}
      />
    </>
  );
  return (
    <Sheet
      title={translate('exporting.title')}
      subtitle={document.title}
      footer={footer}
      onClose={onClose}
    >
      {failure === 'denied' && (
        <Banner
          tone="warning"
          message={translate('exporting.denied')}
          action={{
            label: translate('exporting.openSettings'),
            onPress: openAppSettings,
          }}
        />
      )}
      {failure === 'failed' && <Banner tone="error" message={translate('exporting.failed')} />}
      <PagePreview document={document} schoolName={schoolName} />
      {isExporting && (
        <OffscreenPage document={document} schoolName={schoolName} onReady={exportView} />
      )}
    </Sheet>
  );
}
