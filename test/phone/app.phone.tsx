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

async function press(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false }, SLOW);
  await act(async () => fireEvent.press(button));
}
const see = (text: string | RegExp) => screen.findByText(text, undefined, SLOW);
const seeHeading = (name: string) => screen.findByRole('heading', { name }, SLOW);

const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry : filesIn(entry)));
const reels = (): string[] => filesIn(new Directory(Paths.cache, 'reels')).map(({ uri }) => uri);

function moveTo(state: 'active' | 'background'): Promise<void> {
  return act(async () => {
    Object.assign(AppState, { currentState: state });
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
}

test('from an empty app to the share sheet, past a pause and a full disk', async () => {
  picker.pick.mockResolvedValue([
    {
      uri: PICKED_URI,
      name: 'match.mov',
      nativeType: 'video/quicktime',
      bookmarkStatus: 'success',
      bookmark: 'Ym9vaw==',
    },
  ]);
  picker.saveDocument.mockResolvedValue({ uri: 'content://downloads/7' });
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

  // The recording is deleted while the app is closed.
  screen.unmount();
  native.answers.locate = () => Promise.reject(failure('sourceMissing'));
  render(<App />);
  await press(/^Final/);
  await seeHeading('Recording');
});
