import { SectionLabel } from '../../../components/SectionLabel';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { RenameSheet } from '../../../components/sheets/RenameSheet';
import { useStores } from '../../../hooks/useStores';
import type { NamedPosition } from '../../../navigation/routes';
import type { Anchor } from '../../../storage/records/anchor';
import { AnchorList } from './AnchorList';
import { CoordinatesSheet } from './CoordinatesSheet';
import { PinSheet } from './PinSheet';
import { reportAnchorSave } from './reportAnchorSave';
import { WaypointPickerSheet } from './WaypointPickerSheet';

export type AnchorSheetState =
  | { name: 'list' | 'pin' | 'waypoints' }
  | { name: 'coordinates'; target?: NamedPosition }
  | { name: 'menu' | 'rename' | 'delete'; anchor: Anchor };

interface AnchorSheetsProps {
  sheet: AnchorSheetState;
  /** Null closes the sheet. */
  onChange(sheet: AnchorSheetState | null): void;
}

/** Shows the one sheet that `sheet` names. */
export function AnchorSheets({ sheet, onChange }: AnchorSheetsProps) {
  const { anchors } = useStores();
  const visibility = { isVisible: true, onClose: () => onChange(null) };

  function handleSelect(anchor: Anchor): void {
    void anchors.activateAnchor(anchor).then(reportAnchorSave);
    onChange(null);
  }

  switch (sheet.name) {
    case 'list':
      return (
        <MenuSheet
          key="list"
          {...visibility}
          title="Anchors"
          items={[
            {
              title: 'Pin this spot',
              icon: 'map-marker-plus-outline',
              onPress: () => onChange({ name: 'pin' }),
            },
            {
              title: 'Pick a waypoint',
              icon: 'map-marker-multiple-outline',
              onPress: () => onChange({ name: 'waypoints' }),
            },
            {
              title: 'Type coordinates',
              icon: 'keyboard-outline',
              onPress: () => onChange({ name: 'coordinates' }),
            },
          ]}
        >
          <AnchorList
            onSelect={handleSelect}
            onOpenMenu={(anchor) => onChange({ name: 'menu', anchor })}
          />
          <SectionLabel>New anchor</SectionLabel>
        </MenuSheet>
      );
    case 'pin':
      return <PinSheet {...visibility} />;
    case 'waypoints':
      return <WaypointPickerSheet {...visibility} />;
    case 'coordinates':
      return <CoordinatesSheet {...visibility} target={sheet.target} />;
    case 'menu':
      return (
        <MenuSheet
          key="menu"
          {...visibility}
          title={sheet.anchor.name}
          items={[
            {
              title: 'Rename',
              icon: 'pencil-outline',
              onPress: () => onChange({ ...sheet, name: 'rename' }),
            },
            {
              title: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => onChange({ ...sheet, name: 'delete' }),
            },
          ]}
        />
      );
    case 'rename':
      return (
        <RenameSheet
          {...visibility}
          title="Rename anchor"
          initialName={sheet.anchor.name}
          onSave={(name) =>
            anchors.renameAnchor(sheet.anchor, name).then(reportAnchorSave)
          }
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          {...visibility}
          isDestructive
          title="Delete this anchor?"
          message={`The compass will no longer be able to point to “${sheet.anchor.name}”.`}
          confirmLabel="Delete anchor"
          onConfirm={() => anchors.deleteAnchor(sheet.anchor)}
        />
      );
  }
}
