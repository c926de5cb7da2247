import type { ReactNode } from 'react';

import { RowCard } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { Tone } from './tone';

export interface SheetAction {
  title: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** Closes itself before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} hasChevron={false} onPress={() => runAction(action)} />
        ))}
      </RowCard>
    </Sheet>
  );
}
