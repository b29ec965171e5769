import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface MenuItem {
  title: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onPress(): void;
}

interface MenuSheetProps extends SheetVisibilityProps {
  title: string;
  items: readonly MenuItem[];
  /** Shown above the items. */
  children?: ReactNode;
}

export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            detail={item.detail}
            leading={
              <Icon
                name={item.icon}
                color={item.isDestructive ? 'dangerText' : 'text'}
              />
            }
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              item.onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
