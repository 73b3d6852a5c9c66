// Limits and formats that the phone and the server must agree on.

export const MAX_PUSH_RECORD_COUNT = 500;
export const MAX_PULL_RECORD_COUNT = 1000;

/** The collections whose records can have a photo. */
export const PHOTO_COLLECTIONS = ['children', 'milestones'];

// A photo URL is relative to the API's address, so a phone never sends its token to another host.
const MEDIA_URL_PATTERN = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const formatMediaUrl = (mediaId) => `/media/${mediaId}`;

/** Returns the id in a server photo URL, or null for any other value. */
export const parseMediaId = (photoUri) => photoUri?.match(MEDIA_URL_PATTERN)?.[1] ?? null;
