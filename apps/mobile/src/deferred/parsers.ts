// One chunk for both parsers, because they share chrono-node. See `loadDeferredModule`.
export * from '@fernday/core/import';
export * from '@fernday/core/quick-add';
