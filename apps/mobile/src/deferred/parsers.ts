// One chunk, because these modules share chrono-node and papaparse. See `loadDeferredModule`.
export * from '@fernday/core/calendar-file';
export * from '@fernday/core/export';
export * from '@fernday/core/import';
export * from '@fernday/core/quick-add';
