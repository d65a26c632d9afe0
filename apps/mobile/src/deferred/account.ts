export { createHttpBackend } from '@/lib/api/backend';
