import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../scripts/run';

const CYCLE = 'import/no-cycle';
const ORDER = 'import/no-restricted-paths';
const GLOBAL = 'no-undef';
const HERMES = 'no-restricted-syntax';

const importing = (name) => `import { b } from './${name}';\nexport const a = () => b;`;
const importingBack = (name) => `import { a } from './${name}';\nexport const b = () => a;`;
const using = (expression) => `export const a = (list) => ${expression};`;

/** A file's name, its text and the rule that it breaks, if any. */
const PLANTED = [
  ['phone.js', importing('onPhone'), CYCLE],
  ['onPhone.native.js', importingBack('phone'), CYCLE],
  ['onPhone.web.js', 'export const b = 1;'],
  ['browser.js', importing('inBrowser')],
  ['inBrowser.web.js', importingBack('browser'), CYCLE],
  ['inBrowser.native.js', 'export const b = 1;'],
  ['domain/records/undo.js', importing('../sharing/merge'), ORDER],
  ['domain/sharing/merge.js', 'export const b = 1;'],
  ['domain/backup/restore.js', importing('../sharing/merge')],
  ['utils/helper.js', importing('../domain/sharing/merge'), ORDER],
  ['page.js', using('document[list]'), GLOBAL],
  ['network.js', using('fetch(list)'), GLOBAL],
  ['size.native.js', using('window[list]'), GLOBAL],
  ['size.web.js', using('window[list]')],
  ['group.js', using('Object.groupBy(list, String)'), HERMES],
  ['sort.js', using('list.toSorted()'), HERMES],
  ['iterate.js', using('new Map(list).values().map(String)'), HERMES],
  ['values.js', using('Object.values(list).map(String)')],
  ['flag.js', using("new RegExp(list, 'gv')"), HERMES],
];

let brokenRules;

beforeAll(() => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lint-'));
  for (const [name, text] of PLANTED) {
    const file = path.join(folder, 'src', name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, text);
  }
  const command = ['node_modules/eslint/bin/eslint.js', 'eslint.config.js'];
  const [eslint, config] = command.map((file) => path.join(ROOT, file));
  const { stdout } = spawnSync(process.execPath, [eslint, '-c', config, '-f', 'json', 'src'], {
    cwd: folder,
  });
  fs.rmSync(folder, { recursive: true });
  brokenRules = Object.fromEntries(
    JSON.parse(stdout).map(({ filePath, messages }) => [
      path.basename(filePath),
      messages.map(({ ruleId }) => ruleId),
    ]),
  );
});

test.each(PLANTED.map(([name, , ...rules]) => [name, rules]))('%s breaks %j', (name, rules) =>
  expect(brokenRules[path.basename(name)]).toEqual(rules),
);
