import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useVideoPlayer } from 'expo-video';
import { AppState, BackHandler, Platform } from 'react-native';
import { App } from '../../src/app/App';
import { database, native, picker } from './support/phone';
import { failure } from './support/stand-in';

const isAndroid = Platform.OS === 'android';
const PICKED_URI = isAndroid ? 'content://media/42' : 'file:///provider/match.mov';
const OPENED_URI = isAndroid ? PICKED_URI : 'file:///bookmarked/match.mov';
const SLOW = { interval: 250 };

configure({ asyncUtilTimeout: 120_000 });

const laidOut = new WeakSet<object>();

/** Jest lays nothing out, and lists and stages draw nothing until they know their size. */
function layOut(): void {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 300 } };
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && !!props.onLayout,
  );
  const fresh = views.filter((view) => !laidOut.has(view));
  act(() => {
    for (const view of fresh) {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent, persist: () => undefined });
    }
  });
}

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await waitFor(() => {
    layOut();
    const found = screen.getByRole(role, { name, disabled: false });
    // A list takes no touches until its rows have been laid out too.
    for (let view = found.parent; view; view = view.parent) {
      expect(view.props.pointerEvents).not.toBe('none');
    }
    return found;
  }, SLOW);
  await act(async () => fireEvent.press(control));
}
const check = (name: string) => press(name, 'checkbox');
const see = (text: string | RegExp) => screen.findByText(text, undefined, SLOW);
const seeHeading = (name: string) => screen.findByRole('heading', { name }, SLOW);

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));
/** Leaves out the empty file by which the engine knows that a reel is whole. */
const reels = (): string[] =>
  filesIn(new Directory(Paths.cache, 'reels'))
    .map(({ uri }) => uri)
    .filter((uri) => !uri.endsWith('.joined'));

function moveTo(state: 'active' | 'background'): Promise<void> {
  return act(async () => {
    Object.assign(AppState, { currentState: state });
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

test('from an empty app through Watch to a shared match and a saved reel, past a pause and a full disk', async () => {
  picker.pick.mockResolvedValue([
    {
      uri: PICKED_URI,
      name: 'match.mov',
      nativeType: 'video/quicktime',
      bookmarkStatus: 'success',
      bookmark: 'Ym9vaw==',
    },
  ]);
  const downloads = new Directory('content://storage/downloads');
  downloads.create({ intermediates: true });
  picker.saveDocument.mockResolvedValue({ uri: new File(downloads, 'Final.mp4').uri });
  picker.writeDocuments.mockResolvedValue([{ name: 'Final.mp4', error: null }]);
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');

  render(<App />);
  await see('No projects yet');
  await press('New project');
  await press(isAndroid ? 'Choose a video' : 'Choose a video from Files');
  fireEvent.changeText(await screen.findByLabelText('Project name', undefined, SLOW), 'Final');
  expect(picker.pick).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'open', requestLongTermAccess: true }),
  );
  await press('Continue');
  await seeHeading('Game range');
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(OPENED_URI));

  // Analysis stops in the background, and goes on in the foreground.
  const callsBefore = native.calls.length;
  // The check that the recording is unchanged decodes a few frames too, and must get them.
  native.answers.pictureRows = (request) =>
    request.frameMs.length > 50 ? new Promise(() => undefined) : native.usual.pictureRows(request);
  await press('Analyse');
  await waitFor(() => expect(native.listeners.size).toBeGreaterThan(0), SLOW);
  await moveTo('background');
  await waitFor(() => expect(native.listeners.size).toBe(0));
  native.answers = {};
  await moveTo('active');
  await seeHeading('Review');
  expect(native.calls.length).toBeGreaterThan(callsBefore);
  await waitFor(() => expect(database.all('SELECT id FROM clips').length).toBeGreaterThan(0));

  // A rally is starred and tagged in Watch.
  await press('Watch in full screen');
  await check('Star');
  await check('Kill');
  await press('Add a player');
  fireEvent.changeText(await screen.findByLabelText('Name and number', undefined, SLOW), 'Maya 12');
  await press('Add');
  await screen.findByRole('checkbox', { name: 'Maya, 12', checked: true }, SLOW);
  await waitFor(() => expect(database.all('SELECT id FROM clips WHERE starred')).toHaveLength(1));
  await press('Back');
  await seeHeading('Review');

  await press(/^Export/);
  native.answers.writeVideo = ({ targetUri }) => {
    new File(targetUri).writeSync('half a reel');
    throw failure('noSpace');
  };
  await press('Export MP4');
  await screen.findAllByText(/This device is full/, undefined, SLOW);
  expect(reels()).toEqual([]);

  native.answers = {};
  await press('Export MP4');
  await press('Share');
  expect(native.requests('writeVideo')[0]!.shots[0]).toMatchObject({ uri: OPENED_URI, reelMs: 0 });
  const [reel, ...others] = reels();
  expect(others).toEqual([]);
  expect(isAndroid ? picker.saveDocument : picker.writeDocuments).toHaveBeenCalledWith(
    expect.objectContaining({ sourceUris: [reel], ...(!isAndroid && { copy: true }) }),
  );
  const shared = isAndroid ? new File(reel!).contentUri : reel;
  await waitFor(() => expect(native.requests('share')).toEqual([{ uris: [shared] }]));
  expect(database.all('SELECT status FROM exports ORDER BY rowid')).toEqual([
    { status: 'failed' },
    { status: 'done' },
  ]);
  const holds = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(holds.length).toBeGreaterThanOrEqual(3);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual(holds);

  // The system's back button reaches the navigator.
  await act(
    async () =>
      void listenForBack.mock.calls.at(-1)![1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );
  await seeHeading('Review');

  // After a restart, her rally goes into a saved reel with a title card.
  screen.unmount();
  render(<App />);
  await press('Reels', 'tab');
  await press('New reel');
  await check('Maya, 12');
  await press('Add all');
  await press('Export MP4');
  await press('Share');
  await waitFor(() => expect(native.requests('share')).toHaveLength(2));
  const { shots, boards } = native.requests('writeVideo').at(-1)!;
  expect([shots[0]!.holdMs > 0, shots.at(-1)!.holdMs, boards.length > 0]).toEqual([true, 0, true]);
  if (isAndroid) {
    await press('Save to gallery');
    expect(native.requests('addToGallery')).toMatchObject([{ name: 'Maya, 12.mp4' }]);
  }

  // The recording is deleted while the app is closed.
  screen.unmount();
  native.answers.locate = () => Promise.reject(failure('sourceMissing'));
  render(<App />);
  await press(/^Final/);
  await seeHeading('Recording');

  // Another language, with plurals that Hermes does not have by itself.
  await press('Back');
  await press('Settings', 'tab');
  await press(/^Language/);
  await press('Italiano');
  await press('Reel', 'tab');
  await see(/1 azione · 1 partita/);
});
