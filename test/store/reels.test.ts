import { attach, settled } from './platform';

import { beforeEach, expect, it } from 'vitest';
import { acceptMatches } from '../../src/app/screens/game-range/accept-matches';
import { closeProject, openProject } from '../../src/app/state/project';
import {
  changeReel,
  deleteReel,
  renameInReels,
  storeReel,
  useReels,
} from '../../src/app/state/reels';
import { library } from '../../src/app/state/saving';
import { listProjects, readProject } from '../../src/app/state/stored-projects';
import { DEFAULT_REEL_OPTIONS } from '../../src/core/reel/options';
import { playerTitle } from '../../src/core/reel/title';
import { resolvePicks } from '../../src/core/saved-reels/resolve';
import { picksOf } from '../../src/core/saved-reels/saved-reel';
import type { Player } from '../../src/core/tags';
import { Library } from '../../src/store/library';
import { loadReels } from '../../src/store/reels';
import { projectWith } from '../support/projects';
import type { TestSql } from './sqlite';

const MAYA: Player = { kind: 'player', name: 'Mya', number: '12' };
const MATCH = projectWith([10, 20], [40, 50]);
const REEL = {
  id: 'r',
  name: 'Mya, 12',
  picks: picksOf(MATCH, MATCH.clips).reverse(),
  options: { ...DEFAULT_REEL_OPTIONS, player: MAYA, maxBytes: 16e6 },
  title: playerTitle(MAYA, `O'Neill's "Owls"; --`),
  showsTitle: true,
  separate: false,
};

let sql: TestSql;
const afterRestart = () => settled().then(async () => loadReels(await Library.open(sql)));

beforeEach(async () => {
  sql = await attach();
  useReels.setState({ stored: { reels: [], damaged: [] } });
});

it('keeps a reel’s last change, and forgets a deleted one', async () => {
  storeReel(REEL);
  storeReel({ ...REEL, id: 'other' });
  changeReel('r', () => ({ separate: true }));
  await deleteReel('other');
  expect(await afterRestart()).toMatchObject({ reels: [{ ...REEL, separate: true }], damaged: [] });
});

it('keeps its rallies when their recording is split into matches', async () => {
  const day = projectWith([10, 20], [40, 50], [310, 320]);
  await library().saveProject(day);
  await openProject(day.id);
  storeReel({ ...REEL, picks: picksOf(day, day.clips).reverse() });
  const matches = [0, 300_000].map((startMs) => ({
    startMs,
    endMs: startMs + 90_000,
    rallyCount: 1,
  }));
  await acceptMatches({ matches, warmUps: [] });

  const { reels } = await afterRestart();
  closeProject();
  const projects = await Promise.all((await listProjects()).map(({ id }) => readProject(id)));
  expect(resolvePicks(reels[0]!.picks, projects)).toMatchObject([
    { project: { gameStartMs: 300_000 }, clip: { rawStartMs: 310_000 }, pick: { number: 1 } },
    { project: { id: day.id }, clip: { rawStartMs: 40_000 } },
    { project: { id: day.id }, clip: { rawStartMs: 10_000 } },
  ]);
});

it('lists a damaged reel apart, and still reads the others', async () => {
  storeReel(REEL);
  await settled();
  await sql.run(`INSERT INTO reels VALUES ('bad', '{"id":', 0)`, []);
  expect(await afterRestart()).toMatchObject({ reels: [{ id: 'r' }], damaged: ['bad'] });
});

it('follows the correction of a player’s name, but for words that the user has typed', async () => {
  storeReel(REEL);
  storeReel({ ...REEL, id: 'typed', name: 'Season', title: { ...REEL.title, heading: 'M.' } });
  const player = { ...MAYA, name: 'Maya' };
  await renameInReels(MAYA, player);
  const { reels } = await afterRestart();
  expect([...reels].sort((a, b) => a.id.localeCompare(b.id))).toMatchObject([
    { name: 'Maya, 12', title: { heading: 'Maya' }, options: { player } },
    { name: 'Season', title: { heading: 'M.' }, options: { player } },
  ]);
});
