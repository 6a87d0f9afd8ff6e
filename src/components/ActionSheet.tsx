import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onDismiss(): void;
}

export function ActionSheet({
  title,
  actions,
  onDismiss,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View>
        {actions.map((action, index) => (
          <Fragment key={action.label}>
            {index > 0 && <Divider />}
            <MenuRow
              {...action}
              hasChevron={false}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
