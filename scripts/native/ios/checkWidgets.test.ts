import { replaceProjectText } from '../../../test/support/editIosProject';
import { checkWidgets } from './checkWidgets';
import { WIDGET_DIRECTORY } from './iosFiles';

it.each([
  [
    'a colour that differs from the theme',
    'Theme.swift',
    /(?<=let text = Color\(light: )\w+/,
    '0x123456',
    'text must be Color(light: 0x',
  ],
  [
    'a link that opens no screen',
    'SosWidget.swift',
    '://sos',
    '://signal',
    'backbearing://signal is not in DEEP_LINKS',
  ],
  [
    'a widget that is not registered',
    'BackbearingWidgetBundle.swift',
    'SosWidget()',
    '',
    'SosWidget is not in the WidgetBundle',
  ],
  [
    'a renamed field',
    'Sections.swift',
    'let fixTimeMs',
    'let timeMs',
    'section position must have',
  ],
  [
    'a field of the wrong type',
    'Sections.swift',
    'lines: [String]',
    'lines: String',
    'section medicalId must have',
  ],
  [
    'a renamed section',
    'Sections.swift',
    '"checkIn"',
    '"check-in"',
    'section checkIn must have',
  ],
])('reports %s', (_fault, fileName, pattern, replacement, expectedText) => {
  const files = replaceProjectText(
    `${WIDGET_DIRECTORY}/${fileName}`,
    pattern,
    replacement,
  );

  expect(checkWidgets(files)).toEqual([expect.stringContaining(expectedText)]);
});
