/** Accepts a POST of a `PrintRequest` as JSON. Responds with the PDF, or with a message for the user as plain text. */
export const PRINT_PATH = '/print';
