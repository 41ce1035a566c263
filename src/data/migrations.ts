// The stored format. A released migration never changes: add the next one instead.
import type { SqlConnection } from './sql'

const MIGRATIONS = [
  `
  CREATE TABLE presentations (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lastOpenedAt TEXT,
    outputFormat TEXT NOT NULL DEFAULT '16:9',
    fitMode TEXT NOT NULL DEFAULT 'fit',
    lastSlideIndex INTEGER NOT NULL DEFAULT 0,
    talkMinutes INTEGER
  );
  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    originalName TEXT NOT NULL,
    kind TEXT NOT NULL,
    pageCount INTEGER NOT NULL,
    status TEXT NOT NULL,
    errorMessage TEXT,
    path TEXT
  );
  CREATE TABLE slides (
    id TEXT PRIMARY KEY,
    presentationId TEXT NOT NULL REFERENCES presentations ON DELETE CASCADE,
    position REAL NOT NULL,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    notes TEXT NOT NULL CHECK (length(notes) <= 10000),
    sourceRef TEXT NOT NULL,
    docId TEXT REFERENCES documents,
    pageNumber INTEGER,
    activePresetId TEXT,
    createdAt TEXT NOT NULL,
    stillRef TEXT,
    thumbRef TEXT,
    size TEXT,
    scroll TEXT,
    video TEXT,
    pdf TEXT
  );
  CREATE INDEX slidesInOrder ON slides (presentationId, position, id);
  CREATE INDEX slidesByDocument ON slides (docId);
  CREATE INDEX slidesBySource ON slides (sourceRef);
  CREATE INDEX slidesByStill ON slides (stillRef);
  CREATE INDEX slidesByThumb ON slides (thumbRef);
  CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    slideId TEXT NOT NULL REFERENCES slides ON DELETE CASCADE,
    kind TEXT NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    rect TEXT NOT NULL,
    dimOpacity REAL NOT NULL
  );
  CREATE INDEX presetsBySlide ON presets (slideId);
  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    url TEXT NOT NULL,
    folder TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    UNIQUE (url, folder)
  );

  -- Files that lost a reference. They are removed after the commit if it was their last.
  CREATE TABLE releasedFiles (path TEXT);
  CREATE VIEW usedFiles (path) AS
    SELECT sourceRef FROM slides WHERE type <> 'web'
    UNION ALL SELECT stillRef FROM slides WHERE stillRef NOT NULL
    UNION ALL SELECT thumbRef FROM slides WHERE thumbRef NOT NULL;
  ${['DELETE', 'UPDATE OF sourceRef, stillRef, thumbRef, docId']
    .map(
      (event, index) => `
      CREATE TRIGGER releaseFiles${index} AFTER ${event} ON slides BEGIN
        INSERT INTO releasedFiles
          VALUES (iif(old.type = 'web', NULL, old.sourceRef)), (old.stillRef), (old.thumbRef);
        DELETE FROM documents
          WHERE id = old.docId AND NOT EXISTS (SELECT 1 FROM slides WHERE docId = old.docId);
      END;`,
    )
    .join('')}
  `,
]

export async function migrate(sql: SqlConnection): Promise<void> {
  await sql.exec('PRAGMA foreign_keys = ON')
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version')
  const version = row?.user_version ?? 0
  if (version > MIGRATIONS.length) {
    throw new Error(
      'Your presentations were saved by a newer version. Update the app to open them.',
    )
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue
    await sql.exec(`BEGIN; ${migration}; PRAGMA user_version = ${index + 1}; COMMIT`)
  }
}
