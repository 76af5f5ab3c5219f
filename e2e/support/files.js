const fs = require('node:fs');

/** Taps a control and resolves with the `name` and `text` of the file that it downloads. */
async function download(control) {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.tap()]);
  return { name: file.suggestedFilename(), text: fs.readFileSync(await file.path(), 'utf8') };
}

/** Taps a control and gives it a file with that text, under a name that says nothing. */
async function upload(control, text) {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.tap()]);
  await chooser.setFiles({
    name: 'copy (1).txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}

module.exports = { download, upload };
