export const createBrowserDocuments = () => ({});
