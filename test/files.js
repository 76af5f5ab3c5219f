const CACHE = 'file:///cache';

/** expo-file-system and expo-sharing in memory. */
export const files = {
  reset() {
    /** Texts by address. */
    files.texts = new Map();
    /** The address that the user picks; null cancels. */
    files.picked = null;
    /** The texts that were handed to the share sheet. */
    files.shared = [];
  },

  /** Puts a file on the device for the user to pick, and returns its address. */
  offer(text, uri = 'content://downloads/17') {
    files.texts.set(uri, text);
    files.picked = uri;
    return uri;
  },

  api: {
    Paths: { cache: CACHE, document: 'file:///documents' },

    File: class File {
      static pickFileAsync = async () =>
        files.picked
          ? { canceled: false, result: new File(files.picked) }
          : { canceled: true, result: null };

      constructor(...parts) {
        this.uri = parts.join('/');
      }
      get exists() {
        return files.texts.has(this.uri);
      }
      get size() {
        return new TextEncoder().encode(files.texts.get(this.uri)).length;
      }
      write(text) {
        files.texts.set(this.uri, text);
      }
      textSync() {
        if (!this.exists) throw new Error('The file does not exist.');
        return files.texts.get(this.uri);
      }
      async text() {
        return this.textSync();
      }
    },

    async shareAsync(uri) {
      files.shared.push(files.texts.get(uri));
    },
  },
};

files.reset();
