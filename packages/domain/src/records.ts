// The stored records. `id` is the document id and is not stored as a field. A field whose name
// ends in `At` is a Firestore Timestamp in storage and a Date in code, and is never nested.
export * from './records/account';
export * from './records/conversation';
export * from './records/journal';
export * from './records/plan';
export * from './records/safety-plan';
export * from './records/stored-record';
