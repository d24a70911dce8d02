/** Shaped like a UUID. `crypto.randomUUID` is missing when a phone opens the preview over plain HTTP. */
export const newId = (random: () => number = Math.random): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16)
  );
