import { createDialUrl } from './phoneNumber';

describe('createDialUrl', () => {
  it.each([
    ['112', 'tel:112'],
    [' +1 (865) 555-0142 ', 'tel:+18655550142'],
    ['865.555.0142', 'tel:8655550142'],
    ['\u202a+1\u00a0865\u2011555\u20110142\u202c', 'tel:+18655550142'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(+49) 30/901820', 'tel:+4930901820'],
    ['０３－１２３４－５６７８', 'tel:0312345678'],
    ['865 555 0142, Ext. 12', 'tel:8655550142,12'],
    ['865 555 0142 x12', 'tel:8655550142,12'],
  ])('converts %p to %p', (phone, expected) => {
    expect(createDialUrl(phone)).toBe(expected);
  });

  it.each([
    '',
    'ask Sam',
    '555-0142 / 555-0143',
    '555-0142, 555-0143',
    '865 555 0142 865 555 0143',
    '*#06#',
    '1-800-FLOWERS',
  ])('returns null for %p', (phone) => {
    expect(createDialUrl(phone)).toBeNull();
  });
});
