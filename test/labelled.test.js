import fs from 'node:fs';
import { scoreHelpers } from './labelled/score';

const read = (file) => fs.readFileSync(`${__dirname}/${file}`, 'utf8');

test('the helpers are as accurate as docs/helpers.md says', () => {
  const stated = [
    ...read('../docs/helpers.md').matchAll(/^\| (.+?) +\| (\d+) +\| ([\d.]+)% +\|$/gm),
  ];
  expect(scoreHelpers(read('labelled/sentences.txt'), read('labelled/notes.txt'))).toEqual(
    stated.map(([, figure, of, percent]) => ({ figure, of: Number(of), percent: Number(percent) })),
  );
});
