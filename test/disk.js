/** AsyncStorage in memory. `refuses(call, key)` says which calls fail; `capacity` is in characters. */
export const disk = {
  reset() {
    disk.values = new Map();
    disk.refuses = () => false;
    disk.capacity = Infinity;
  },

  /** Stores records by type, in the stored format. */
  fill(recordsByType) {
    for (const [type, records] of Object.entries(recordsByType)) {
      disk.values.set(`fcc/${type}`, JSON.stringify({ v: 1, records }));
    }
  },

  records: (type) => JSON.parse(disk.values.get(`fcc/${type}`) ?? '{"records":[]}').records,

  used: (values = disk.values) =>
    [...values].reduce((sum, [key, value]) => sum + key.length + value.length, 0),

  api: {
    getAllKeys: async () => [...disk.values.keys()],
    async getItem(key) {
      if (disk.refuses('getItem', key)) throw new Error('The disk cannot be read.');
      return disk.values.get(key) ?? null;
    },
    async setItem(key, value) {
      const fits = disk.used(new Map(disk.values).set(key, value)) <= disk.capacity;
      if (disk.refuses('setItem', key) || !fits) throw new Error('The disk is full.');
      disk.values.set(key, value);
    },
    async removeItem(key) {
      if (disk.refuses('removeItem', key)) throw new Error('The disk cannot be written to.');
      disk.values.delete(key);
    },
  },
};

disk.reset();
