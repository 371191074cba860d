import { Base64 } from 'js-base64';

import { createFakeJpeg } from '../../../test/fakes/fakePhotos';
import { buildBackupText } from '../../../test/fixtures/backupFiles';
import { buildCircle, buildMoment, buildPerson, buildTrip } from '../../../test/fixtures/records';
import { stageContent } from '../../../test/support/stageContent';
import { createTestStore } from '../../../test/support/testStore';
import {
  InsufficientStorageError,
  InvalidBackupError,
  NewerBackupError,
} from '../../domain/backup/backupErrors';
import { TaskCancelledError } from '../../domain/tasks/taskRunner';
import { discardStagedBackup, pickBackupFile } from './stageBackup';

const PHOTO_DATA = Base64.fromUint8Array(createFakeJpeg('mara'));
const mara = buildPerson({ id: 'mara', name: 'Mara' });
const maraWithPhoto = { ...mara, photoData: PHOTO_DATA };
const validText = buildBackupText({ people: [maraWithPhoto] });
const TRUNCATED = 'It ends too early. It may not have finished copying or downloading.';
const FOREIGN = 'It wasn’t exported by Keeper.';
const DAMAGED = 'Part of it is damaged, or isn’t JSON in UTF-8.';

let store;
beforeEach(async () => {
  store = await createTestStore();
});

function stagePeople(...people) {
  return stageContent(store, buildBackupText({ people }));
}

describe('an unreadable file', () => {
  test.each([
    ['no bytes', '', 'It’s empty.'],
    ['only whitespace', ' \r\n', 'It’s empty.'],
    ['binary content', createFakeJpeg('photo'), FOREIGN],
    ['other JSON', '{"hello":"world"}', FOREIGN],
    ['a top-level array', '[1,2]', FOREIGN],
    ['a cut inside a value', validText.slice(0, 200), TRUNCATED],
    ['a cut after a closing brace', validText.slice(0, -1), TRUNCATED],
    ['a syntax error', validText.replace('"people":', '"people"'), DAMAGED],
    ['a second document', validText + validText, DAMAGED],
    [
      'UTF-16 text',
      Buffer.from(`\ufeff${validText}`, 'utf16le'),
      'It was saved as UTF-16. Save it again as UTF-8.',
    ],
    [
      'deep nesting',
      `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
      'Its contents are nested more than 16 levels deep.',
    ],
    [
      'an oversized entry',
      `{"people":["${'a'.repeat(10_100_000)}"]}`,
      'One of its entries is larger than 10 MB.',
    ],
    [
      'too many records',
      buildBackupText({ circles: Array(5001).fill({}) }),
      'It has more than 5,000 circles.',
    ],
  ])('with %s is refused with its cause', async (_, content, reason) => {
    await expect(stageContent(store, content)).rejects.toEqual(new InvalidBackupError(reason));
  });
});

describe('a backup', () => {
  const giftIdea = { id: 'gift', title: 'Apron' };

  test.each([
    { fields: { people: undefined }, reason: 'It has no list of “people”.' },
    { fields: { moments: {} }, reason: 'It has no list of “moments”.' },
    { fields: { settings: undefined }, reason: 'It has no “settings”.' },
    {
      fields: { schemaVersion: '1' },
      reason: 'Its “schemaVersion” is missing or isn’t a version number.',
    },
    {
      fields: { exportedAt: 'today' },
      reason: 'Its “exportedAt” is missing or isn’t a date and time.',
    },
    {
      fields: { settings: { upcomingWindowDays: 9 } },
      reason: 'Its settings have an invalid “upcomingWindowDays”.',
    },
    { fields: { people: [null] }, reason: 'Person 1 has no details.' },
    { fields: { people: [{ ...mara, name: undefined }] }, reason: 'Person 1 has no “name”.' },
    { fields: { people: [mara, mara] }, reason: 'Person 2 (Mara) repeats an earlier id.' },
    {
      fields: { people: [{ ...mara, birthDay: 31, birthMonth: 4 }] },
      reason: 'Person 1 (Mara) has an invalid “birthDay”.',
    },
    {
      fields: { people: [{ ...mara, giftIdeas: [giftIdea, giftIdea] }] },
      reason: 'Person 1 (Mara) repeats an id in “giftIdeas”.',
    },
    {
      fields: { moments: [buildMoment({ personId: 'absent' })] },
      reason: 'Moment 1 (Coffee) belongs to a person who isn’t in the file.',
    },
    {
      fields: { trips: [buildTrip({ endDate: '2027-02-04' })] },
      reason: 'Trip 1 (Lyon) ends before it starts.',
    },
    {
      fields: { circles: [buildCircle({ name: 'Choir' }), buildCircle({ name: 'CHOIR' })] },
      reason: 'It has two circles named “CHOIR”.',
    },
  ])('with invalid content is refused: $reason', async ({ fields, reason }) => {
    await expect(stageContent(store, buildBackupText(fields))).rejects.toEqual(
      new InvalidBackupError(reason),
    );
  });

  test('with a newer schemaVersion after unknown records is refused as newer', async () => {
    const text = '{"people":[{"shape":2}],"schemaVersion":2,"format":"relationship-keeper-backup"}';
    await expect(stageContent(store, text)).rejects.toBeInstanceOf(NewerBackupError);
  });

  test('with a birth date of tomorrow, as in a time zone ahead, is accepted', async () => {
    const { records } = await stagePeople({
      ...mara,
      birthDay: 12,
      birthMonth: 1,
      birthYear: 2027,
    });
    expect(records.people[0].birthDay).toBe(12);
  });

  test('with an unknown circle id drops and reports it', async () => {
    const { records, warnings } = await stagePeople({ ...mara, circleIds: ['work', 'absent'] });
    expect(records.people[0].circleIds).toEqual(['work']);
    expect(warnings).toEqual([{ kind: 'unknownCircle', personName: 'Mara' }]);
  });

  test('without built-in circles gets the three defaults', async () => {
    const { records } = await stageContent(store, buildBackupText({ circles: [] }));
    expect(records.circles.map(({ id }) => id)).toEqual(['family', 'close-friends', 'work']);
  });

  test('with a built-in circle under another id moves its members to the fixed id', async () => {
    const circles = [buildCircle({ id: 'other-id', name: 'Family', builtIn: true })];
    const people = [{ ...mara, circleIds: ['other-id'] }];
    const { records } = await stageContent(store, buildBackupText({ circles, people }));
    expect(records.people[0].circleIds).toEqual(['family']);
  });

  test('cannot make a custom circle undeletable', async () => {
    const circles = [buildCircle({ id: 'choir', builtIn: true })];
    const { records } = await stageContent(store, buildBackupText({ circles }));
    expect(records.circles.find(({ id }) => id === 'choir').builtIn).toBe(false);
  });
});

describe('a photo', () => {
  test('gets a generated file name, whatever the id and photoUri', async () => {
    await stagePeople({ ...maraWithPhoto, id: '../../id', photoUri: '../../photo.jpg' });
    expect([...store.services.fileStorage.files.keys()]).toEqual([
      expect.stringMatching(/^cache\/[\da-f-]{36}\.jpg$/),
    ]);
  });

  test.each([
    ['a data URL', `data:image/jpeg;base64,${PHOTO_DATA}`],
    ['line breaks', PHOTO_DATA.replace(/.{4}/g, '$&\r\n')],
    ['no padding', PHOTO_DATA.replaceAll('=', '')],
  ])('with %s keeps its bytes', async (_, photoData) => {
    await stagePeople({ ...mara, photoData });
    expect([...store.services.fileStorage.files.values()]).toEqual([createFakeJpeg('mara')]);
  });

  test('in another image format is converted to JPEG', async () => {
    await stagePeople({ ...mara, photoData: 'iVBORw0KGgo=' });
    const [bytes] = store.services.fileStorage.files.values();
    expect([...bytes.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  });

  test.each([
    ['not base64', '%%%%'],
    ['not an image', Base64.encode('plain text')],
    ['not a string', { bytes: [1] }],
  ])('that is %s is dropped and reported', async (_, photoData) => {
    const { records, warnings } = await stagePeople({ ...mara, photoData });
    expect(records.people[0].photoUri).toBeNull();
    expect(warnings).toEqual([{ kind: 'undecodablePhoto', personName: 'Mara' }]);
  });

  test('that is named but not embedded is dropped and reported', async () => {
    const { records, warnings } = await stagePeople({ ...mara, photoUri: 'someone-else.jpg' });
    expect(records.people[0].photoUri).toBeNull();
    expect(warnings).toEqual([{ kind: 'missingPhoto', personName: 'Mara' }]);
  });
});

test('a refusal after a photo was staged leaves no file', async () => {
  await expect(stagePeople(maraWithPhoto, mara)).rejects.toBeInstanceOf(InvalidBackupError);
  expect(store.services.fileStorage.files.size).toBe(0);
});

test('a cancellation leaves no file', async () => {
  const staging = stageContent(store, validText, { signal: AbortSignal.abort() });
  await expect(staging).rejects.toBeInstanceOf(TaskCancelledError);
  expect(store.services.fileStorage.files.size).toBe(0);
});

test('discardStagedBackup leaves no file', async () => {
  await discardStagedBackup(store, await stagePeople(maraWithPhoto));
  expect(store.services.fileStorage.files.size).toBe(0);
});

test('stageBackup rejects when free space is too low', async () => {
  store.services.fileStorage.getAvailableByteCount = async () => 1000;
  await expect(stagePeople(mara)).rejects.toBeInstanceOf(InsufficientStorageError);
});

test('pickBackupFile refuses a file above the size limit', async () => {
  store.services.filePicker.pickFile = async () => ({ status: 'tooLarge', byteCount: 3e9 });
  await expect(pickBackupFile(store)).rejects.toEqual(
    new InvalidBackupError('It’s larger than 2 GB.'),
  );
});
