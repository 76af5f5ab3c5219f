/** Stores records by type before the app first starts. A reload keeps what the app changed. */
const fillStorage = (page, recordsByType) =>
  page.addInitScript((byType) => {
    if (localStorage.getItem('filled')) return;
    localStorage.setItem('filled', 'yes');
    for (const [type, records] of Object.entries(byType)) {
      localStorage.setItem(`fcc/${type}`, JSON.stringify({ v: 1, records }));
    }
  }, recordsByType);

const storedRecords = (page, type) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.records ?? [], `fcc/${type}`);

module.exports = { fillStorage, storedRecords };
