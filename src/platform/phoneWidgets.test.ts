import { phoneWidgets } from './phoneWidgets';
import NativeWidgets from './specs/NativeWidgets';

jest.mock('./specs/NativeWidgets', () => ({
  setSection: jest.fn(),
  removeSection: jest.fn(),
}));

it('stores a section as JSON', async () => {
  await phoneWidgets.publishSection('checkIn', { backByMs: 1, overdueAtMs: 2 });

  expect(NativeWidgets.setSection).toHaveBeenCalledWith(
    'checkIn',
    '{"backByMs":1,"overdueAtMs":2}',
  );
});

it('removes a null section', async () => {
  await phoneWidgets.publishSection('medicalId', null);

  expect(NativeWidgets.removeSection).toHaveBeenCalledWith('medicalId');
});
