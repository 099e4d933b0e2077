import type { BackupFile } from '../backup-directory';
import { listExpiredFiles } from '../backup-retention';

function buildFiles(dates: string[], fields: Partial<BackupFile> = {}): BackupFile[] {
  return dates.map((date) => ({ uri: date, date, recipeCount: 100, photoCount: 80, hasAllPhotos: true, ...fields }));
}

function listExpiredDates(...fileLists: BackupFile[][]) {
  return listExpiredFiles(fileLists.flat()).map(({ date }) => date);
}

const FIRST_DAYS = ['2027-03-01', '2027-03-02'];
const LATER_DAYS = ['2027-03-03', '2027-03-04', '2027-03-05', '2027-03-06'];

it('retains the three newest files and the first of each of the last two months', () => {
  const files = buildFiles(['2027-01-20', '2027-02-10', '2027-02-11', ...FIRST_DAYS, ...LATER_DAYS]);

  expect(listExpiredDates(files)).toEqual(['2027-01-20', '2027-02-11', '2027-03-02', '2027-03-03']);
});

it('takes the last files written as the newest after the clock is set back', () => {
  const files = buildFiles([...FIRST_DAYS, '2020-01-01', '2020-01-02', '2020-01-03']);

  expect(listExpiredDates(files)).toEqual(['2027-03-02']);
});

it.each([{ recipeCount: 0 }, { recipeCount: 70 }, { photoCount: 10 }, { hasAllPhotos: false }])(
  'retains the fuller backup when the newer ones have %o',
  (fields) => {
    expect(listExpiredDates(buildFiles(FIRST_DAYS), buildFiles(LATER_DAYS, fields))).toEqual(['2027-03-03']);
  },
);

it('expires a backup that has only a few more recipes', () => {
  expect(listExpiredDates(buildFiles(FIRST_DAYS), buildFiles(LATER_DAYS, { recipeCount: 95 }))).toContain('2027-03-02');
});
