/** AsyncStorage in memory. `refuses(call, key)` says which of "getItem" and "setItem" fail. */
export const disk = {
  reset() {
    disk.values = new Map();
    disk.refuses = () => false;
  },

  /** Stores records by type, in the stored format. */
  fill(recordsByType) {
    for (const [type, records] of Object.entries(recordsByType)) {
      disk.values.set(`fcc/${type}`, JSON.stringify({ v: 1, records }));
    }
  },

  records: (type) => JSON.parse(disk.values.get(`fcc/${type}`) ?? '{"records":[]}').records,

  api: {
    async getItem(key) {
      if (disk.refuses('getItem', key)) throw new Error('The disk cannot be read.');
      return disk.values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (disk.refuses('setItem', key)) throw new Error('The disk is full.');
      disk.values.set(key, value);
    },
  },
};

disk.reset();
