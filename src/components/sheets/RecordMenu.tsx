import { useState } from 'react';
import { IconButton } from '../IconButton';
import { ConfirmSheet } from './ConfirmSheet';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { RenameSheet } from './RenameSheet';

interface RecordMenuProps {
  /** The accessible name of the button. */
  label: string;
  recordName: string;
  /** Lower case: "trip". */
  typeName: string;
  /** Listed above Rename and Delete. */
  items?: readonly MenuItem[];
  /** The sentence that follows "… will be removed from this phone." */
  deleteWarning: string;
  onRename(name: string): unknown;
  onDelete(): unknown;
}

/** The options button of a named record, with its rename and delete sheets. */
export function RecordMenu({
  label,
  recordName,
  typeName,
  items = [],
  deleteWarning,
  onRename,
  onDelete,
}: RecordMenuProps) {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isRenameVisible, setIsRenameVisible] = useState(false);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        title={recordName}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        items={[
          ...items,
          {
            title: 'Rename',
            icon: 'pencil-outline',
            onPress: () => setIsRenameVisible(true),
          },
          {
            title: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setIsDeleteVisible(true),
          },
        ]}
      />
      <RenameSheet
        title={`Rename ${typeName}`}
        initialName={recordName}
        isVisible={isRenameVisible}
        onClose={() => setIsRenameVisible(false)}
        onSave={onRename}
      />
      <ConfirmSheet
        isDestructive
        title={`Delete this ${typeName}?`}
        message={`“${recordName}” will be removed from this phone. ${deleteWarning}`}
        confirmLabel={`Delete ${typeName}`}
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        onConfirm={onDelete}
      />
    </>
  );
}
