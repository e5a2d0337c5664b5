export function createReactNativeMock(OS, Version) {
  return {
    Platform: { OS, Version },
    Linking: { openSettings: jest.fn(async () => {}), sendIntent: jest.fn(async () => {}) },
  };
}

/** The enum values are those of expo-notifications 57. */
export function createNotificationsMock() {
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

/**
 * Resets the mock to a phone with permission and no requests. toNativeRequest maps a request input
 * to the shape that the platform lists. Returns the pending inputs by identifier.
 */
export function resetNotificationsMock(Notifications, toNativeRequest) {
  const pendingInputs = new Map();
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.registerTaskAsync.mockResolvedValue(null);
  Notifications.scheduleNotificationAsync.mockImplementation(async (input) => {
    pendingInputs.set(input.identifier, input);
    return input.identifier;
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingInputs.delete(identifier);
  });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...pendingInputs.values()].map(toNativeRequest),
  );
  return pendingInputs;
}

/** textsByPath holds the files. */
export function createFileSystemMock() {
  const textsByPath = new Map();

  class File {
    constructor(directory, name) {
      this.name = name;
      this.path = `${directory.path}/${name}`;
    }
    async text() {
      return textsByPath.get(this.path);
    }
    delete() {
      if (!textsByPath.delete(this.path)) throw new Error(`No file at path=${this.path}`);
    }
  }

  class Directory {
    constructor(parent, name) {
      this.path = `${parent.path}/${name}`;
      this.exists = true;
    }
    list() {
      return [...textsByPath.keys()]
        .filter((path) => path.startsWith(`${this.path}/`))
        .map((path) => new File(this, path.slice(this.path.length + 1)));
    }
  }

  return { File, Directory, Paths: { document: { path: 'Documents' } }, textsByPath };
}
