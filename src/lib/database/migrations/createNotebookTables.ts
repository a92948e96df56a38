/** Version 1. Every foreign key column is indexed, so that a cascade never scans a table. */
export const createNotebookTables = `
CREATE TABLE records (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  kana TEXT NOT NULL,
  fetchedFrom TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  sortKey TEXT NOT NULL,
  indexLabel TEXT NOT NULL,
  dateKey INTEGER NOT NULL,
  searchKey TEXT NOT NULL,
  textKey TEXT NOT NULL
) STRICT;
CREATE INDEX recordsByReading ON records (kind, sortKey, id, indexLabel, searchKey);
CREATE INDEX recordsByDate ON records (kind, dateKey, sortKey, id, searchKey);
CREATE INDEX recordsBySource ON records (fetchedFrom) WHERE fetchedFrom IS NOT NULL;
CREATE INDEX recordsByName ON records (nameKey);

CREATE TABLE timelineItems (
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  kind TEXT NOT NULL,
  sortKey INTEGER NOT NULL,
  year INTEGER NOT NULL,
  readingKey TEXT NOT NULL,
  PRIMARY KEY (recordId, kind)
) STRICT, WITHOUT ROWID;
CREATE INDEX timelineItemsByDate ON timelineItems (year, sortKey, readingKey);

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  key TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE recordTags (
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (recordId, tagId)
) STRICT, WITHOUT ROWID;
CREATE INDEX recordTagsByTag ON recordTags (tagId);

CREATE TABLE warlords (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  clan TEXT NOT NULL,
  birthDate TEXT,
  deathDate TEXT,
  summary TEXT NOT NULL,
  memo TEXT NOT NULL
) STRICT;

CREATE TABLE aliases (
  id TEXT PRIMARY KEY,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  kana TEXT NOT NULL,
  fromYear INTEGER,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX aliasesByWarlord ON aliases (warlordId);

CREATE TABLE castles (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  formerNames TEXT NOT NULL,
  location TEXT NOT NULL,
  lat REAL,
  lng REAL,
  topCastleNumber INTEGER,
  isOnWishList INTEGER NOT NULL,
  isMarkedVisited INTEGER NOT NULL,
  summary TEXT NOT NULL,
  memo TEXT NOT NULL
) STRICT;
CREATE INDEX castlesByNumber ON castles (topCastleNumber) WHERE topCastleNumber IS NOT NULL;

CREATE TABLE castleLords (
  id TEXT PRIMARY KEY,
  castleId TEXT NOT NULL REFERENCES castles ON DELETE CASCADE,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  fromYear INTEGER,
  toYear INTEGER,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX castleLordsByCastle ON castleLords (castleId);
CREATE INDEX castleLordsByWarlord ON castleLords (warlordId);

CREATE TABLE battles (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  date TEXT,
  endDate TEXT,
  place TEXT NOT NULL,
  castleId TEXT REFERENCES castles ON DELETE SET NULL,
  outcome TEXT NOT NULL,
  summary TEXT NOT NULL,
  memo TEXT NOT NULL
) STRICT;
CREATE INDEX battlesByCastle ON battles (castleId);

CREATE TABLE battleSides (
  id TEXT PRIMARY KEY,
  battleId TEXT NOT NULL REFERENCES battles ON DELETE CASCADE,
  label TEXT NOT NULL,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX battleSidesByBattle ON battleSides (battleId);

CREATE TABLE battleParticipants (
  id TEXT PRIMARY KEY,
  battleId TEXT NOT NULL REFERENCES battles ON DELETE CASCADE,
  sideId TEXT NOT NULL REFERENCES battleSides ON DELETE CASCADE,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  role TEXT NOT NULL,
  defectedToSideId TEXT REFERENCES battleSides ON DELETE SET NULL,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX battleParticipantsByBattle ON battleParticipants (battleId);
CREATE INDEX battleParticipantsBySide ON battleParticipants (sideId);
CREATE INDEX battleParticipantsByWarlord ON battleParticipants (warlordId);
CREATE INDEX battleParticipantsByDefection ON battleParticipants (defectedToSideId);

CREATE TABLE events (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  kind TEXT NOT NULL,
  date TEXT,
  summary TEXT NOT NULL,
  memo TEXT NOT NULL
) STRICT;

CREATE TABLE eventWarlords (
  eventId TEXT NOT NULL REFERENCES events ON DELETE CASCADE,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (eventId, warlordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX eventWarlordsByWarlord ON eventWarlords (warlordId);

CREATE TABLE works (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  type TEXT NOT NULL,
  creator TEXT NOT NULL,
  year INTEGER,
  isbn TEXT NOT NULL,
  rating INTEGER,
  impressions TEXT NOT NULL
) STRICT;

CREATE TABLE workCharacters (
  workId TEXT NOT NULL REFERENCES works ON DELETE CASCADE,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  actorName TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (workId, warlordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX workCharactersByWarlord ON workCharacters (warlordId);

CREATE TABLE journalEntries (
  id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
  type TEXT NOT NULL,
  visitDate TEXT NOT NULL,
  histDate TEXT,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE journalLinks (
  entryId TEXT NOT NULL REFERENCES journalEntries ON DELETE CASCADE,
  recordId TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (entryId, recordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX journalLinksByRecord ON journalLinks (recordId);

CREATE TABLE photos (
  fileName TEXT PRIMARY KEY,
  entryId TEXT NOT NULL REFERENCES journalEntries ON DELETE CASCADE,
  byteCount INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  thumbnailFileName TEXT NOT NULL,
  position INTEGER NOT NULL
) STRICT;
CREATE INDEX photosByEntry ON photos (entryId, position);

CREATE TABLE relations (
  id TEXT PRIMARY KEY,
  fromId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  toId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  kind TEXT NOT NULL,
  subtype TEXT,
  label TEXT NOT NULL,
  periods TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  UNIQUE (fromId, kind, toId),
  CHECK (fromId <> toId)
) STRICT;
CREATE INDEX relationsByTarget ON relations (toId, kind, fromId);

CREATE TABLE diagrams (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  rootWarlordId TEXT REFERENCES warlords ON DELETE SET NULL,
  maxDistance INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX diagramsByRoot ON diagrams (rootWarlordId);

CREATE TABLE diagramNodes (
  diagramId TEXT NOT NULL REFERENCES diagrams ON DELETE CASCADE,
  warlordId TEXT NOT NULL REFERENCES warlords ON DELETE CASCADE,
  x REAL NOT NULL,
  y REAL NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (diagramId, warlordId)
) STRICT, WITHOUT ROWID;
CREATE INDEX diagramNodesByWarlord ON diagramNodes (warlordId);

CREATE TABLE drafts (
  key TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  recordId TEXT,
  baseRecord TEXT NOT NULL,
  content TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
`;
