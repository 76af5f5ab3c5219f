// Files that leave through the share sheet or come in. One that comes in has `size` and `text()`.
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

/** Resolves alike whether the user sends the file or cancels. */
export function shareFile({ name, mimeType, UTI }, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return shareAsync(file.uri, { mimeType, UTI });
}

/** Any file can be picked, because messengers change names and types. Null if none is. */
export const pickFile = async () => (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result;

/** Android tells of the file that launched the app again whenever it recreates the activity. */
let launchUrl = null;

/** Calls back with a way to get each file that the app is opened with. Returns the way to stop. */
export function watchOpenedFiles(onOpened) {
  function open(url) {
    if (/^(file|content):/.test(url)) onOpened(() => new File(url));
  }
  Linking.getInitialURL().then((url) => {
    if (url !== launchUrl) open(url);
    launchUrl = url;
  });
  const subscription = Linking.addEventListener('url', ({ url }) => open(url));
  return () => subscription.remove();
}
