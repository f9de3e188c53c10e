import Move from 'lucide-react-native/icons/move';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { IDLE_MODE } from '@/lib/timetables/editorState';
import { formatSubjects } from '@/lib/timetables/inheritedSlots';
import { listCellSlots } from '@/lib/timetables/slotOperations';
import { translate } from '@/locales/translate';

export function EditorFooter({ editor }: { editor: TimetableEditor }): ReactElement {
  const { state, dispatch, classSlots, isDirty, isSaving, saveChanges } = editor;
  const { mode, slots, undoStack, redoStack } = state;
  const resetMode = (): void => dispatch({ type: 'setMode', mode: IDLE_MODE });
  return (
    <>
      {mode.kind === 'brush' && (
        <Banner
          icon={Paintbrush}
          title={translate('timetables.editor.copying', {
            subject: formatSubjects(mode.copiedSlots, classSlots),
          })}
          message={translate('timetables.editor.copyHint')}
          action={{ label: translate('common.done'), onPress: resetMode }}
        />
      )}
      {mode.kind === 'move' && (
        <Banner
          icon={Move}
          title={translate('timetables.editor.moving', {
            subject: formatSubjects(listCellSlots(slots, mode.source), classSlots),
          })}
          message={translate(
            mode.canSwap ? 'timetables.editor.moveHint' : 'timetables.orphans.moveHint',
          )}
          action={{ label: translate('common.cancel'), onPress: resetMode }}
        />
      )}
      <Row gap={SPACING.small}>
        <IconButton
          variant="outlined"
          icon={Undo2}
          label={translate('common.undo')}
          disabled={isSaving || undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <IconButton
          variant="outlined"
          icon={Redo2}
          label={translate('timetables.editor.redo')}
          disabled={isSaving || redoStack.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
        <Button
          label={translate('timetables.editor.save')}
          disabled={!isDirty}
          isLoading={isSaving}
          onPress={saveChanges}
          style={styles.saveButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ saveButton: { flex: 1, maxWidth: 320, marginLeft: 'auto' } });
