// The entries of one import share a `createdAt` that no other entry of the child has. Undo finds
// them by it, so it needs no list of ids and also works after an interrupted import.

/** Returns the latest unused instant before `now`. Entries logged afterwards have later ones. */
export function createImportMarker(storedEntries, now) {
  const usedInstants = new Set(storedEntries.map((entry) => entry.createdAt));
  let markerMs = now.getTime() - 1;
  while (usedInstants.has(new Date(markerMs).toISOString())) markerMs -= 1;
  return new Date(markerMs).toISOString();
}

export const applyImportMarker = (entry, importedAt) => ({ ...entry, createdAt: importedAt });

export const hasImportMarker = (entry, importedAt) => entry.createdAt === importedAt;
