import { attach, settled } from './platform';
import { beforeEach, describe, expect, it } from 'vitest';
import { setFilter, useFilter } from '../../src/app/state/filter';
import { currentProject, showProject, undo } from '../../src/app/state/project';
import { library } from '../../src/app/state/saving';
import { useSettings } from '../../src/app/state/settings';
import { addTagTo, correctTag, forgetTag } from '../../src/app/state/tags';
import type { Project } from '../../src/core/project';
import { labelOf, playerFromText } from '../../src/core/tags';
import { projectWith } from '../support/projects';

const [MAIA, MAYA] = [playerFromText('Maia 12'), playerFromText('Maya 12')];

const open = (id: string): void => showProject({ ...projectWith([10, 20], [40, 50]), id }, null);
const labelsIn = ({ clips }: Project): string[][] => clips.map(({ tags }) => tags.map(labelOf));

async function remembered(): Promise<string[]> {
  await settled();
  return (await library().loadSettings()).tags.map(labelOf);
}

beforeEach(async () => {
  await attach();
  useSettings.setState({ tags: [] });
});

describe('remembered players and plays', () => {
  it('keep their first spelling, and stay on their rallies when forgotten', async () => {
    open('a');
    addTagTo('c1', MAYA);
    addTagTo('c1', playerFromText('#12 maya'));
    addTagTo('c2', playerFromText('MAYA,12'));
    addTagTo('c2', { kind: 'play', name: 'kill' });
    expect(await remembered()).toEqual(['Maya, 12']);
    forgetTag(MAYA);
    expect(await remembered()).toEqual([]);
    expect(labelsIn(currentProject())).toEqual([['Maya, 12'], ['Maya, 12', 'Kill']]);
  });

  it('are corrected in every project and in the filter, for good, and merge with the right one', async () => {
    open('closed');
    addTagTo('c1', MAIA);
    addTagTo('c1', MAYA);
    open('open');
    addTagTo('c1', MAIA);
    addTagTo('c2', MAIA);
    setFilter({ tags: [MAIA] });
    await settled();

    await correctTag(MAIA, playerFromText('maya 12'));
    undo();
    expect(await remembered()).toEqual(['Maya, 12']);
    expect(useFilter.getState().filter.tags).toEqual([MAYA]);
    for (const id of ['closed', 'open']) {
      expect(labelsIn(await library().loadProject(id))).toEqual([['Maya, 12'], []]);
    }
  });
});
