import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../content/Icon';
import { ListGroup, ListRow } from '../content/ListRow';
import type { Option, OptionValue } from '../controls/options';
import { Sheet, type SheetControlProps } from './Sheet';

interface OptionSheetProps<Value extends OptionValue> extends SheetControlProps {
  options: readonly Option<Value>[];
  /** The current choice. Without it the sheet is a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;

  return (
    <Sheet {...sheetProps}>
      <View role={isMenu ? undefined : 'radiogroup'}>
        <ListGroup>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={String(option.value)}
                role={isMenu ? 'button' : 'radio'}
                aria-checked={isMenu ? undefined : isSelected}
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                destructive={option.destructive}
                disabled={option.disabled}
                strong={isSelected}
                chevron={false}
                trailing={isSelected && <Icon name="checkmark-circle" size={22} />}
                onPress={() => {
                  onSelect(option.value);
                  sheetProps.onClose();
                }}
              />
            );
          })}
        </ListGroup>
      </View>
    </Sheet>
  );
}
