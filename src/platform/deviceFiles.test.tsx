import { Directory, File, Paths } from 'expo-file-system';

import { deviceFiles } from './deviceFiles';

const { automaticCopy } = deviceFiles;

function failWritesPartway() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
    write.call(this, text.slice(0, 1));
    throw new Error('No space left on device');
  });
}

afterEach(() => jest.restoreAllMocks());

describe('saveFile', () => {
  const directory = new Directory(Paths.cache, 'picked');
  let pickDirectory;
  beforeEach(() => {
    directory.create();
    pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });
  afterEach(() => directory.delete());

  test('writes to the picked directory', async () => {
    expect(await deviceFiles.saveFile('backup.json', 'text')).toBe(true);
    expect(await new File(directory, 'backup.json').text()).toBe('text');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'takes %s as a cancellation',
    async (code) => {
      pickDirectory.mockRejectedValue({ code });
      expect(await deviceFiles.saveFile('backup.json', 'text')).toBe(false);
    },
  );

  test('rejects if the picker fails', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity found'));
    await expect(deviceFiles.saveFile('backup.json', 'text')).rejects.toThrow('No activity found');
  });

  test('leaves no partial file', async () => {
    failWritesPartway();
    await expect(deviceFiles.saveFile('backup.json', 'text')).rejects.toThrow('No space');
    expect(directory.list()).toEqual([]);
  });
});

describe('pickFile', () => {
  /** Replaces the native picker, since it is the library's JavaScript that can hide a failure. */
  function pickWithNativePicker(pickFileAsync) {
    jest.resetModules();
    const core = jest.requireMock('expo-modules-core');
    const { requireNativeModule } = core;
    core.requireNativeModule = (name) =>
      Object.assign(requireNativeModule(name), { pickFileAsync });
    return jest.requireActual('./deviceFiles').deviceFiles.pickFile();
  }

  test('returns the picked file', async () => {
    const uri = 'file:///renamed.txt';
    expect(await pickWithNativePicker(async () => ({ uri }))).toMatchObject({ uri });
  });

  test('returns null for a cancellation', async () => {
    const error = { code: 'ERR_PICKER_CANCELLED' };
    expect(await pickWithNativePicker(() => Promise.reject(error))).toBeNull();
  });

  test('rejects if the picker fails', async () => {
    const error = new Error('No activity found');
    await expect(pickWithNativePicker(() => Promise.reject(error))).rejects.toBe(error);
  });
});

describe('the automatic copy', () => {
  beforeEach(() => automaticCopy.write('2027-01-07', 'first'));
  afterEach(() => automaticCopy.remove());

  test.each(['2027-01-06', '2027-01-07', '2027-01-08'])(
    'is replaced by one dated %s',
    async (date) => {
      automaticCopy.write(date, 'second');
      expect([automaticCopy.getDate(), await automaticCopy.read()]).toEqual([date, 'second']);
    },
  );

  test('stays whole if the next write fails', async () => {
    failWritesPartway();
    expect(() => automaticCopy.write('2027-01-08', 'second')).toThrow('No space');
    expect(await automaticCopy.read()).toBe('first');
  });

  test('reads as null once removed', async () => {
    automaticCopy.remove();
    expect([automaticCopy.getDate(), await automaticCopy.read()]).toEqual([null, null]);
  });
});
