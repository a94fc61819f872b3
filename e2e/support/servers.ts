export const API_PORT = process.env.E2E_PORT ?? '8100';
export const APP_PORT = String(Number(API_PORT) + 1);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
