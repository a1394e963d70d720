// Tests bring about faults on purpose, and the app logs each.
jest.spyOn(console, 'debug').mockImplementation();
