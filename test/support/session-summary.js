export const SESSION_SUMMARY = Object.freeze({
  sessionId: 'a1'.repeat(16),
  senderName: 'Aiko',
  fileCount: 3,
  totalBytes: 1000,
  passwordRequired: false
})
