import { act, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { BLANK } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import { memoryWorld } from '../sync/memoryWorld';
import { backendOn, mountMember } from './member';
import { press } from './mount';

const URL = 'https://example.com/download?token=abc';
const android = Platform.OS === 'android';

/** Exporting itself is tested against the emulators. */
async function openTool(label) {
  const [synced] = memoryWorld('plus').backends;
  const { shelves } = await mountMember({
    ...backendOn('plus'),
    records: synced.records,
    call: async (name, input) =>
      name === 'exportDashboard'
        ? { url: URL, missing: [] }
        : synced.call(name, input),
  });
  const widgets = placeSeeds([], [{ type: 'scaleWheel' }], () => 'w0');
  await act(() =>
    shelves.get().create({ ...BLANK, title: 'C# 100%', widgets }),
  );
  await press('C# 100%');
  await press('More');
  await press(label);
}

beforeEach(() => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(android ? 35 : '18.0');
});

test('a worksheet opens from the cache, to be shared, printed and saved', async () => {
  await openTool('Print worksheet');
  const { uri } = (await screen.findByTestId('pdf')).props.source;
  const [[{ path }]] = BlobUtil.config.mock.calls;
  const type = 'application/pdf';
  const sheet = { url: uri, type, failOnCancel: false, saveToFiles: false };
  expect(BlobUtil.fetch).toHaveBeenCalledWith('GET', URL);
  expect(path).toMatch(/^\/cache\/.+\/C# 100%\.pdf$/);
  expect(decodeURIComponent(uri)).toBe(`file://${path}`);

  await press('Share');
  await press('Print');
  if (android) {
    await press('Save');
    expect(Share.open.mock.calls).toEqual([[sheet]]);
    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(path, type);
    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      { name: 'C# 100%.pdf', path, parentFolder: '', mimeType: type },
      'Download',
      path,
    );
    expect(screen.getByText('Saved in Downloads')).toBeOnTheScreen();
  } else {
    Share.open.mockRejectedValueOnce({ code: 'CANCELLED' });
    await press('Save');
    expect(Share.open.mock.calls).toEqual([
      [sheet],
      [sheet],
      [{ ...sheet, saveToFiles: true }],
    ]);
    expect(screen.queryByText(/couldn't/)).toBeNull();
  }

  Share.open.mockRejectedValueOnce(new Error('No app'));
  await press('Share');
  expect(screen.getByText(/couldn't share the file/)).toBeOnTheScreen();
  await press('Back');
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(path.replace(/\/[^/]+$/, ''));
});

test('a screenshot whose download fails can be tried again', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_, tell) => tell(780, 600));
  BlobUtil.fetch.mockResolvedValueOnce({ info: () => ({ status: 404 }) });
  await openTool('Export screenshot');
  await screen.findByText(/couldn't be downloaded/);
  await press('Try again');
  const image = await screen.findByLabelText('C# 100%.png');
  expect(image.props.source.uri).toMatch(/^file:.*C%23%20100%25\.png$/);
});
