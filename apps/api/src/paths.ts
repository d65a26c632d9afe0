import path from 'node:path';

// This module runs from src/ in development and from dist/ in production.
const API_DIRECTORY = path.join(__dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(API_DIRECTORY, 'migrations');
export const WEB_APP_DIRECTORY = path.join(API_DIRECTORY, '../mobile/dist');
