const fs = require('node:fs');

const TMPFS_DIRECTORY = '/dev/shm';
const MIN_AVAILABLE_BYTE_COUNT = 2 ** 30;

/** Puts temporary files on Linux's tmpfs if it has room. On a disk, SQLite's fsync dominates the storage tests. */
module.exports = function selectTemporaryDirectory() {
  if (!fs.existsSync(TMPFS_DIRECTORY)) return;
  const { bavail, bsize } = fs.statfsSync(TMPFS_DIRECTORY);
  if (bavail * bsize >= MIN_AVAILABLE_BYTE_COUNT) process.env.TMPDIR = TMPFS_DIRECTORY;
};
