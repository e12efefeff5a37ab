const spies = ['warn', 'error'].map(level =>
  jest.spyOn(console, level).mockImplementation(),
);

beforeEach(() => spies.forEach(spy => spy.mockClear()));

afterEach(() => {
  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});
