/** Reads a stored library as docs/storage.md describes it, without the app's code. */
export function auditLibrary(paths, readText) {
  const journals = paths.filter((path) => /^index\/\d+\.jsonl$/.test(path));
  const takes = new Map();
  for (const line of journals.flatMap((path) => readText(path).split('\n').slice(0, -1))) {
    const { put = [], remove = [] } = JSON.parse(line);
    put.forEach((take) => takes.set(take.id, take));
    remove.forEach(({ id }) => takes.delete(id));
  }
  const all = [...takes.values()];
  const known = new Set([journals[0], ...all.map(({ fileUri }) => fileUri)]);
  const faults = [
    ...all
      .filter(({ fileUri }) => !paths.includes(fileUri))
      .map(({ fileUri }) => `no file for ${fileUri}`),
    ...paths.filter((path) => !known.has(path)).map((path) => `orphan ${path}`),
    ...all
      .filter(({ id, sourceId }) => sourceId && takes.get(sourceId)?.sourceId !== id)
      .map(({ id }) => `${id} has a broken pair`),
    ...all
      .filter((take) =>
        [take.madeFromId, take.challengeOfId].some((link) => link && !takes.has(link)),
      )
      .map(({ id }) => `${id} has a broken link`),
    ...all
      .filter((take) =>
        all.some(
          (other) => other !== take && (other.id === take.sourceId) !== (other.name === take.name),
        ),
      )
      .map(({ name }) => `${name} is misnamed`),
  ];
  return { takes: all, faults };
}
