import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Overlay } from './overlay';
import type { PressHandler } from './touchable';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  onPress: PressHandler;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: SheetAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Overlay visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              return action.onPress();
            }}
          />
        ))}
      </View>
      <Button label="Cancel" variant="tinted" onPress={onClose} />
    </Overlay>
  );
}
