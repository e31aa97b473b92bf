import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { CONTRACT_CASES, runContractCase } from './deviceContract';

test.each(CONTRACT_CASES)('the fake device: $name', async ({ name, expected, failure }) => {
  const result = await runContractCase(name, createFakeDeviceServices());
  expect(result).toEqual(failure ? expect.stringContaining(failure) : expected);
});
