export { parseRecord, readRecord, writeRecord } from './records.js'
export { readSchemaVersion, writeSchemaVersion } from './schema-version.js'
