/** Calendars or lists as `{ value, label }`. Namesakes are told apart by their accounts. */
export const collectionOptions = (collections) =>
  collections.map(({ id, title, account }) => {
    const hasNamesake = collections.some((other) => other.id !== id && other.title === title);
    return { value: id, label: account && hasNamesake ? `${title} (${account})` : title };
  });
