-- A database of version 2. Never edit this: every later release must open it.
PRAGMA user_version = 2;

CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sources TEXT NOT NULL,
    simulated INTEGER NOT NULL,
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
  , analysing INTEGER NOT NULL DEFAULT 0, analysed TEXT NOT NULL DEFAULT 'null', quality TEXT NOT NULL DEFAULT 'null', highlights TEXT NOT NULL DEFAULT 'null', revision TEXT NOT NULL DEFAULT '') STRICT;
INSERT INTO projects VALUES ('p', 'Match', '[{"durationMs":10000000,"fps":30,"width":1920,"height":1080,"hasSound":true,"size":900000000,"modifiedAt":1,"recordedAt":null,"headHash":"a","uri":"","name":"match.mp4"}]', 0, 0, 10000000, '[{"startMs":200000,"endMs":230000}]', '{"x":0.1,"y":0.2,"width":0.5,"height":0.6}', 2000, 3000, 4000, '{"enabled":true,"overlayEnabled":true,"teams":["Höme","Away"],"colours":["#D7263D","#1E6FE0"],"rules":{"setPoints":25,"deciderPoints":15,"bestOf":5,"sides":"indoor"},"nearTeam":"A","start":{"points":[0,0],"sets":[0,0]},"firstServes":[],"calls":[{"clipId":"c4","timeMs":95000,"side":"B","keepsTime":false}],"added":[{"id":"e1","timeMs":120000,"kind":"point","side":"A"},{"id":"e2","timeMs":125000,"kind":"sideSwitch","side":"none"}],"vetoes":[],"results":[{"timeMs":70000,"points":[25,21]}]}', 0, 0, 0, '{"spans":[{"startMs":0,"endMs":600000}],"court":{"x":0.1,"y":0.2,"width":0.5,"height":0.6}}', '{"grade":"poor","causes":["tooDark"]}', '["c1"]', 'r7');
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
INSERT INTO clips VALUES ('p', 'c1', 9000, 23000, 'detected', 1, 0, 0, 0.9, 0.9, 1, 1, '{"startMs":10000,"endMs":20000}', '{"side":"near","confidence":0.95}');
INSERT INTO clips VALUES ('p', 'c2', 35000, 45000, 'detected', 1, 1, 0, 0.9, 0.9, 1, 0, 'null', '{"side":"near","confidence":0.95}');
INSERT INTO clips VALUES ('p', 'c3', 60000, 70000, 'detected', 1, 0, 1, 0.9, 0.9, 1, 0, 'null', '{"side":"far","confidence":0.95}');
INSERT INTO clips VALUES ('p', 'c4', 85000, 95000, 'detected', 1, 0, 0, 0.9, 0.9, 1, 0, 'null', '{"side":"far","confidence":0.95}');
CREATE TABLE analyses (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    curve BLOB NOT NULL,
    damaged TEXT NOT NULL
  ) STRICT;
INSERT INTO analyses VALUES ('p', X'0080FF', '[{"startMs":1000,"endMs":2000}]');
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
  , revision TEXT) STRICT;
INSERT INTO exports VALUES ('e1', 'p', 'mp4', 'final.mp4', 'target:1', 45000, 5, 'failed', '{"id":"reelNeedsSpace","needed":2000000000,"free":1000000000}', 'r7');
CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT;
INSERT INTO settings VALUES (1, '{"defaultPaddingBeforeMs":2000,"defaultPaddingAfterMs":3000,"defaultMergeGapMs":4000,"confidenceThreshold":0.6,"exportResolution":"720p"}');
