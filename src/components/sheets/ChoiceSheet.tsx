import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';

interface ChoiceSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  options: readonly { value: Value; title: string; detail?: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
  /** Shown above the options. */
  children?: ReactNode;
}

/** A single choice, which closes the sheet. */
export function ChoiceSheet<Value>({
  options,
  selectedValue,
  onChange,
  children,
  ...sheetProps
}: ChoiceSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListCard>
        {options.map(({ value, title, detail }) => (
          <ListRow
            key={title}
            role="radio"
            aria-checked={value === selectedValue}
            title={title}
            detail={detail}
            leading={
              <Icon
                name={
                  value === selectedValue ? 'radiobox-marked' : 'radiobox-blank'
                }
              />
            }
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onChange(value);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
