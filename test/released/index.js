/** The records in a file's `storage`, by type. */
const recordsIn = ({ storage }) =>
  Object.fromEntries(
    Object.entries(storage).map(([key, text]) => [
      key.replace('fcc/', ''),
      JSON.parse(text).records,
    ]),
  );

module.exports = { recordsIn };
