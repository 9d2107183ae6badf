import { fitLongEdge, parseExifDate } from '@/domain/photos/photo';

const NOW = new Date('2027-06-12T07:00');

it('does not enlarge a small image', () => {
  expect(fitLongEdge({ width: 800, height: 600 }, 2048)).toEqual({
    width: 800,
    height: 600,
  });
});

it('keeps at least one pixel on the short edge', () => {
  expect(fitLongEdge({ width: 1, height: 9000 }, 480)).toEqual({
    width: 1,
    height: 480,
  });
});

it('reads an EXIF date as local time', () => {
  expect(parseExifDate('2027:06:01 09:30:15', NOW)).toBe(
    Date.parse('2027-06-01T09:30:15-07:00')
  );
});

it.each([
  null,
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2031:01:01 00:00:00',
])('ignores the EXIF date %p', exifDate => {
  expect(parseExifDate(exifDate, NOW)).toBeNull();
});
