/**
 * `MIGRATIONS[n]` lists the statements that upgrade `PRAGMA user_version` n to
 * n + 1. A released migration never changes: append a new one.
 */
export const MIGRATIONS = [
  [
    // rootPointId has no foreign key: the circular reference would require a
    // deferred constraint, whose failure at COMMIT is unsafe on Android.
    `CREATE TABLE question (
      id TEXT NOT NULL PRIMARY KEY,
      title TEXT NOT NULL CHECK (title <> ''),
      rootPointId TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    // UNIQUE lets the search query return rows in index order, without a sort.
    'CREATE UNIQUE INDEX questionByUpdate ON question (updatedAt, id)',

    `CREATE TABLE point (
      id TEXT NOT NULL PRIMARY KEY,
      questionId TEXT NOT NULL REFERENCES question (id) ON DELETE CASCADE,
      importance INTEGER NOT NULL CHECK (importance IN (1, 2, 3, 4, 5)),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      text TEXT NOT NULL CHECK (text <> ''),
      sourceCaption TEXT NOT NULL,
      normalizedText TEXT NOT NULL,
      normalizedSourceCaption TEXT NOT NULL,
      normalizedNotes TEXT NOT NULL,
      notes TEXT NOT NULL
    )`,
    'CREATE INDEX pointByQuestion ON point (questionId, createdAt, id)',

    `CREATE TABLE link (
      id TEXT NOT NULL PRIMARY KEY,
      questionId TEXT NOT NULL REFERENCES question (id) ON DELETE CASCADE,
      childPointId TEXT NOT NULL REFERENCES point (id) ON DELETE CASCADE,
      parentPointId TEXT NOT NULL REFERENCES point (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('support', 'objection')),
      createdAt TEXT NOT NULL,
      UNIQUE (childPointId, parentPointId),
      CHECK (childPointId <> parentPointId)
    )`,
    'CREATE INDEX linkByQuestion ON link (questionId)',
    'CREATE INDEX linkByParent ON link (parentPointId, kind)',

    `CREATE TABLE task (
      id TEXT NOT NULL PRIMARY KEY,
      questionId TEXT NOT NULL REFERENCES question (id) ON DELETE CASCADE,
      pointId TEXT REFERENCES point (id) ON DELETE SET NULL,
      isPointRemoved INTEGER NOT NULL CHECK (isPointRemoved IN (0, 1)),
      text TEXT NOT NULL CHECK (text <> ''),
      status TEXT NOT NULL CHECK (status IN ('open', 'done')),
      createdAt TEXT NOT NULL,
      completedAt TEXT,
      CHECK ((status = 'done') = (completedAt IS NOT NULL)),
      CHECK (pointId IS NULL OR isPointRemoved = 0)
    )`,
    'CREATE INDEX taskByQuestion ON task (questionId, status)',
    'CREATE INDEX taskByPoint ON task (pointId)',
  ],
  [
    `CREATE TABLE decision (
      questionId TEXT NOT NULL PRIMARY KEY
        REFERENCES question (id) ON DELETE CASCADE,
      decidedAt TEXT NOT NULL,
      reviewDueDate TEXT,
      reviewedAt TEXT,
      choice TEXT NOT NULL CHECK (choice <> ''),
      rationale TEXT NOT NULL,
      reviewNotes TEXT NOT NULL
    )`,
    // pointId has no foreign key: a snapshot outlives its points.
    `CREATE TABLE contributor (
      questionId TEXT NOT NULL
        REFERENCES decision (questionId) ON DELETE CASCADE,
      snapshotIndex INTEGER NOT NULL,
      pointId TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('support', 'objection')),
      importance INTEGER NOT NULL CHECK (importance IN (1, 2, 3, 4, 5)),
      text TEXT NOT NULL CHECK (text <> ''),
      PRIMARY KEY (questionId, snapshotIndex)
    )`,
  ],
  [
    `CREATE TABLE setting (
      key TEXT NOT NULL PRIMARY KEY,
      value TEXT NOT NULL
    )`,
  ],
];

export const SCHEMA_VERSION = MIGRATIONS.length;
