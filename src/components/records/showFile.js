/**
 * Opens the `sheet` with the `contents` that `read(file)` finds, or with the `problem` that it has.
 * `getFile` gives null if the user picks none.
 */
export async function showFile(navigation, { sheet, read }, getFile) {
  try {
    const file = await getFile();
    if (file) navigation.navigate(sheet, { contents: await read(file) });
  } catch (error) {
    navigation.navigate(sheet, { problem: error.message });
  }
}
