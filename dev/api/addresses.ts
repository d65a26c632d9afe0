export const APP_PORT = 8081;
export const API_PORT = 3000;
export const INBOX_PORT = 3001;

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
export const INBOX_URL = `http://localhost:${INBOX_PORT}`;
