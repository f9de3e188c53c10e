import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from './IconBox';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: readonly MenuAction[];
}

/** A sheet of actions. A press calls `onClose` first and then the action's `onPress`. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ icon, label, description, isDestructive, onPress }, index) => (
          <ListRow
            key={index}
            title={label}
            titleColor={isDestructive ? 'error' : 'heading'}
            subtitle={description}
            leading={<IconBox icon={icon} tone={isDestructive ? 'error' : 'brand'} size={38} />}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
