/**
 * Everything that the widgets display, with text already formatted. A null
 * section selects that widget's empty state.
 */
export interface WidgetSnapshot {
  checkIn: { backByMs: number; overdueAtMs: number } | null;
  position: {
    formatName: string;
    coordinate: string;
    accuracy: string;
    fixTimeMs: number;
  } | null;
  /** Null unless the user has turned Lock screen on. */
  medicalId: { title: string; lines: string[] } | null;
}
