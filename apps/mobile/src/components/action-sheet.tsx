import type { ReactElement } from 'react';

import { Button } from './button';
import type { IconName } from './icon';
import { ListGroup } from './list-group';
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
  /** An action closes the sheet itself, or replaces the list with a next step. */
  actions: SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ visible, title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Overlay visible={visible} title={title} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow key={action.label} {...action} trailing={null} />
        ))}
      </ListGroup>
      <Button label="Cancel" variant="tinted" onPress={onClose} />
    </Overlay>
  );
}
