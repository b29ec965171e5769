import type { Widgets } from '../services/Widgets';
import NativeWidgets from './specs/NativeWidgets';

export const phoneWidgets: Widgets = {
  publishSection: (name, section) =>
    section === null
      ? NativeWidgets.removeSection(name)
      : NativeWidgets.setSection(name, JSON.stringify(section)),
};
