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

/** Pads the browser's storage until only that many characters are free. */
const leaveRoomFor = (page, characters) =>
  page.evaluate((free) => {
    let length = 0;
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('padding', 'x'.repeat(length + step));
        length += step;
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
    localStorage.setItem('padding', 'x'.repeat(length - free));
  }, characters);

module.exports = { fillStorage, leaveRoomFor, storedRecords };
