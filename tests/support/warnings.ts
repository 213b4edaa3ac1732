let warningSpy: jest.SpyInstance | undefined;

afterEach(() => warningSpy?.mockRestore());

/** Captures what logError writes during the current test. */
export function captureWarnings() {
  warningSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  return warningSpy;
}
