const fs = require('node:fs');
const path = require('node:path');

/** The records in a file's `storage`, by type. Snapshots are left out. */
const recordsIn = ({ storage }) =>
  Object.fromEntries(
    Object.entries(storage)
      .filter(([key]) => !key.includes('.'))
      .map(([key, text]) => [key.replace('fcc/', ''), JSON.parse(text).records]),
  );

/** The text of a file in this folder. */
const releasedText = (name) => fs.readFileSync(path.join(__dirname, name), 'utf8');

/** The contents of a JSON file in this folder. */
const released = (name) => JSON.parse(releasedText(`${name}.json`));

module.exports = { recordsIn, released, releasedText };
