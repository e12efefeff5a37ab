beforeEach(() => {
  jest.spyOn(console, 'warn').mockReset();
  jest.spyOn(console, 'error').mockReset();
});

afterEach(() => {
  expect([...console.warn.mock.calls, ...console.error.mock.calls]).toEqual([]);
});
