export const INITIAL_SCHEMA = `
CREATE TABLE Profile (
  id TEXT PRIMARY KEY,
  birthDate TEXT NOT NULL,
  sex TEXT NOT NULL CHECK (sex IN ('female', 'male')),
  lifeStage TEXT NOT NULL CHECK (lifeStage IN ('standard', 'pregnancy', 'lactation')),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  healthAuthorized INTEGER NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE TargetOverride (
  nutrientId TEXT PRIMARY KEY,
  amount REAL NOT NULL CHECK (amount > 0),
  typedAmount REAL NOT NULL,
  typedUnit TEXT NOT NULL,
  form TEXT,
  driAmount REAL NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE Supplement (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  servingsPerLog REAL NOT NULL CHECK (servingsPerLog > 0),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE Ingredient (
  id TEXT PRIMARY KEY,
  supplementId TEXT NOT NULL REFERENCES Supplement (id) ON DELETE CASCADE,
  nutrientId TEXT NOT NULL,
  amountPerServing REAL NOT NULL CHECK (amountPerServing > 0),
  typedAmount REAL NOT NULL,
  typedUnit TEXT NOT NULL,
  form TEXT
) STRICT;

CREATE TABLE IntakeEntry (
  id TEXT PRIMARY KEY,
  nutrientId TEXT NOT NULL,
  amount REAL NOT NULL CHECK (amount > 0),
  typedAmount REAL NOT NULL,
  typedUnit TEXT NOT NULL,
  form TEXT,
  takenAt TEXT NOT NULL,
  dayKey TEXT NOT NULL,
  supplementId TEXT REFERENCES Supplement (id) ON DELETE SET NULL,
  supplementName TEXT,
  logGroupId TEXT,
  source TEXT NOT NULL,
  healthSampleId TEXT,
  syncState TEXT NOT NULL,
  syncKey TEXT NOT NULL,
  syncVersion INTEGER NOT NULL
) STRICT;
CREATE INDEX IntakeEntryByDay ON IntakeEntry (dayKey);
CREATE INDEX IntakeEntryWithoutSupplement ON IntakeEntry (nutrientId)
  WHERE supplementName IS NULL;
CREATE INDEX IntakeEntryPending ON IntakeEntry (takenAt) WHERE syncState = 'pending';
CREATE INDEX IntakeEntryFailed ON IntakeEntry (takenAt) WHERE syncState = 'failed';

CREATE TABLE ExternalIntake (
  dayKey TEXT NOT NULL,
  nutrientId TEXT NOT NULL,
  sourceName TEXT NOT NULL,
  amount REAL NOT NULL,
  fetchedAt TEXT NOT NULL,
  PRIMARY KEY (dayKey, nutrientId, sourceName)
) STRICT, WITHOUT ROWID;

CREATE TABLE PendingSampleDeletion (
  syncKey TEXT PRIMARY KEY,
  nutrientId TEXT NOT NULL,
  takenAt TEXT NOT NULL,
  healthSampleId TEXT,
  attemptCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE PendingRangeDeletion (
  id INTEGER PRIMARY KEY,
  nutrientId TEXT NOT NULL,
  startAt TEXT NOT NULL,
  endAt TEXT NOT NULL,
  attemptCount INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE Reminder (
  id TEXT PRIMARY KEY,
  targetType TEXT NOT NULL CHECK (targetType IN ('nutrient', 'supplement')),
  targetId TEXT NOT NULL,
  amount REAL,
  typedAmount REAL,
  typedUnit TEXT,
  form TEXT,
  kind TEXT NOT NULL CHECK (kind IN ('daily', 'weekly', 'once')),
  weekdays TEXT NOT NULL,
  time TEXT NOT NULL,
  date TEXT,
  enabled INTEGER NOT NULL,
  notificationIds TEXT NOT NULL
) STRICT;

CREATE TABLE Snooze (
  reminderId TEXT PRIMARY KEY REFERENCES Reminder (id) ON DELETE CASCADE,
  fireAt TEXT NOT NULL
) STRICT;

CREATE TABLE NotificationReceipt (
  id TEXT PRIMARY KEY,
  handledAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE Metadata (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
