const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
const consoleWarning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

afterEach(() => {
  const messages = [...consoleError.mock.calls, ...consoleWarning.mock.calls].map(String);
  consoleError.mockClear();
  consoleWarning.mockClear();
  expect(messages).toEqual([]);
});
