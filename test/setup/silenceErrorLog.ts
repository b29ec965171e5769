// `logError` writes with `console.warn`, and many tests cause failures on purpose.
beforeEach(() => {
  if (!process.env.SHOW_ERROR_LOG) {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  }
});
