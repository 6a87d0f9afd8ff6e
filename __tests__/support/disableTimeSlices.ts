/**
 * Holds `Date.now` constant in each test of the calling file. No time slice then ends,
 * so long work never waits for a timer and resumes outside act(), however slow the machine is.
 */
export function disableTimeSlices() {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.now()));
  afterEach(() => Date.now.mockRestore());
}
