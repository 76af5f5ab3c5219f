// Files that leave as a download or come in. One that comes in has `size` and `text()`.
import { MINUTE } from '../utils/days';

const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** Resolves alike whether the browser saves the file, blocks it or is told to cancel. */
export async function shareFile({ name, mimeType }, text) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  element('a', { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** Any file can be picked, because messengers change names and types. Null if none is. */
export async function pickFile() {
  // Safari reports the choice only to an input that is in the page.
  const input = document.body.appendChild(element('input', { type: 'file', hidden: true }));
  await new Promise((resolve) =>
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click(),
  );
  input.remove();
  return input.files[0] ?? null;
}

/** Nothing opens a file with a web page, so there is nothing to watch. */
export const watchOpenedFiles = () => () => {};
