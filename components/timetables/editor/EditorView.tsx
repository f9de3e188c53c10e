import { compact } from 'es-toolkit/array/compact';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TimetableExportSheet } from '@/components/export/TimetableExportSheet';
import { TeachersSheet } from '@/components/students/TeachersSheet';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Screen } from '@/components/ui/Screen';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useTimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import {
  getTimetableKey,
  isSchoolClass,
  type TimetableOwner,
} from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { GRID_GUTTER } from '../gridMetrics';
import { CellSheet } from './CellSheet';
import { EditorBody } from './EditorBody';
import { EditorFooter } from './EditorFooter';
import { StartFromSheet } from './StartFromSheet';
import { type EditorSheetName, useEditorMenuActions } from './useEditorMenuActions';

interface EditorViewProps {
  owner: TimetableOwner;
  semester: Semester;
}

export function EditorView({ owner, semester }: EditorViewProps): ReactElement {
  const key = getTimetableKey(owner, semester.id);
  const editor = useTimetableEditor(owner, semester.id);
  const { canWrite } = useWriteAccess(owner);
  const [sheetName, setSheetName] = useState<EditorSheetName | null>(null);
  const menuActions = useEditorMenuActions(editor, owner, setSheetName);
  const closeSheet = (): void => setSheetName(null);
  const { mode, slots } = editor.state;

  const headerActions: HeaderAction[] = compact([
    {
      icon: Share,
      label: translate('exporting.title'),
      onPress: () => setSheetName('export'),
    },
    menuActions.length > 0 && {
      icon: Ellipsis,
      label: translate('common.moreActions'),
      onPress: () => setSheetName('menu'),
    },
  ]);

  return (
    <GestureHandlerRootView>
      <Screen
        wide
        title={owner.name}
        subtitle={semester.name}
        gutter={GRID_GUTTER}
        headerActions={headerActions}
        footer={canWrite && <EditorFooter editor={editor} />}
      >
        <EditorBody editor={editor} owner={owner} onStartFrom={() => setSheetName('startFrom')} />
      </Screen>
      {mode.kind === 'sheet' && (
        <CellSheet editor={editor} owner={owner} position={mode.position} />
      )}
      {sheetName === 'menu' && (
        <ActionMenu title={owner.name} actions={menuActions} onClose={closeSheet} />
      )}
      {sheetName === 'startFrom' && (
        <StartFromSheet
          target={{ owner, semesterId: semester.id }}
          dispatch={editor.dispatch}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'teachers' && (
        <TeachersSheet
          collection={isSchoolClass(owner) ? 'schoolClasses' : 'students'}
          document={owner}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'export' && (
        <TimetableExportSheet timetableKey={key} slots={slots} onClose={closeSheet} />
      )}
    </GestureHandlerRootView>
  );
}
