import { getYearlySavingPct, PRODUCT_IDS } from './products';

it.each([
  [29.99, 4.99, 49],
  [30, 5, 50],
  [60, 5, null],
  [70, 5, null],
])(
  '%s a year against %s a month saves %s percent',
  (yearly, monthly, expected) => {
    const products = [
      { productId: PRODUCT_IDS.year, price: yearly },
      { productId: PRODUCT_IDS.month, price: monthly },
    ];

    expect(getYearlySavingPct(products)).toBe(expected);
  },
);

it('claims no saving without a monthly plan', () => {
  expect(
    getYearlySavingPct([{ productId: PRODUCT_IDS.year, price: 30 }]),
  ).toBeNull();
});
