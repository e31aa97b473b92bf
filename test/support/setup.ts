import { format } from 'node:util';

let loggedMessages = [];

// A React warning or a logged error fails the test that caused it.
beforeEach(() => {
  loggedMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => loggedMessages.push(format(...values)));
  }
});

afterEach(() => {
  expect(loggedMessages).toEqual([]);
});
