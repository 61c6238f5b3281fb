-- A database as release 0.1.0 leaves it. Never edit this: every later release must open it.
PRAGMA user_version = 1;

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  sources TEXT NOT NULL,
  simulated INTEGER NOT NULL,
  status TEXT NOT NULL,
  gameStartMs INTEGER NOT NULL,
  gameEndMs INTEGER NOT NULL,
  ignored TEXT NOT NULL,
  court TEXT NOT NULL,
  paddingBeforeMs INTEGER NOT NULL,
  paddingAfterMs INTEGER NOT NULL,
  mergeGapMs INTEGER NOT NULL,
  score TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;
INSERT INTO projects VALUES ('p', 'Zoë''s final', '[{"uri":"file:1","name":"match.mp4","durationMs":600000,"fps":30,"width":1920,"height":1080,"hasSound":true,"size":900000000,"modifiedAt":1,"recordedAt":null,"headHash":"a"},{"uri":"file:2","name":"match 2.mp4","durationMs":600000,"fps":30,"width":1920,"height":1080,"hasSound":true,"size":900000000,"modifiedAt":1,"recordedAt":null,"headHash":"b"}]', 0, 'review', 0, 600000, '[{"startMs":105000,"endMs":200000}]', '{"x":0.1,"y":0,"width":0.8,"height":1}', 2000, 3000, 4000, '{"enabled":true,"overlayEnabled":true,"teams":["Hawks","Owls"],"colours":["#D7263D","#1E6FE0"],"rules":{"setPoints":25,"deciderPoints":15,"bestOf":5,"sides":"indoor"},"nearTeam":"A","start":{"points":[0,0],"sets":[0,0]},"firstServes":["A"],"calls":[{"clipId":"c3","timeMs":80000,"side":"B","keepsTime":false}],"added":[{"id":"s1","timeMs":90000,"kind":"sideSwitch","side":"none"}],"vetoes":[{"timeMs":110000,"kind":"newSet"}],"results":[{"timeMs":10000,"points":[25,21]}]}', 1773500000000, 1773500600000);

CREATE TABLE clips (
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  id TEXT NOT NULL,
  rawStartMs INTEGER NOT NULL,
  rawEndMs INTEGER NOT NULL,
  origin TEXT NOT NULL,
  kept INTEGER NOT NULL,
  leftOut INTEGER NOT NULL,
  starred INTEGER NOT NULL,
  audioScore REAL NOT NULL,
  videoScore REAL NOT NULL,
  reviewed INTEGER NOT NULL,
  manualTrim INTEGER NOT NULL,
  play TEXT NOT NULL,
  serve TEXT NOT NULL,
  PRIMARY KEY (projectId, id)
) STRICT;
INSERT INTO clips VALUES ('p', 'c1', 8000, 21000, 'detected', 1, 0, 0, 0.9, 0.9, 1, 1, '{"startMs":10000,"endMs":20000}', '{"side":"near","confidence":0.8}');
INSERT INTO clips VALUES ('p', 'c2', 40000, 50000, 'detected', 0, 0, 0, 0.9, 0.9, 1, 0, 'null', '{"side":"near","confidence":0.8}');
INSERT INTO clips VALUES ('p', 'c3', 70000, 80000, 'detected', 1, 0, 1, 0.9, 0.9, 1, 0, 'null', '{"side":"near","confidence":0.8}');
INSERT INTO clips VALUES ('p', 'c4', 100000, 110000, 'detected', 1, 0, 0, 0.9, 0.9, 0, 0, 'null', '{"side":"near","confidence":0.8}');

CREATE TABLE analyses (
  projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
  curve BLOB NOT NULL,
  damaged TEXT NOT NULL
) STRICT;
INSERT INTO analyses VALUES ('p', X'0080ff', '[{"startMs":300000,"endMs":302000}]');

CREATE TABLE exports (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  kind TEXT NOT NULL,
  targetName TEXT NOT NULL,
  targetUri TEXT,
  durationMs INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  status TEXT NOT NULL,
  error TEXT
) STRICT;
INSERT INTO exports VALUES ('e1', 'p', 'mp4', 'final.mp4', 'target:1', 35000, 1773500500000, 'done', NULL);

CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT;
INSERT INTO settings VALUES (1, '{"defaultPaddingBeforeMs":2000,"defaultPaddingAfterMs":3000,"defaultMergeGapMs":4000,"confidenceThreshold":0.7,"exportResolution":"720p"}');
