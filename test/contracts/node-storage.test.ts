import * as fs from 'node:fs';
import * as path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createNodeFileStorage } from '@test/node/node-file-storage';
import { openNodeSqlConnection } from '@test/node/node-sql-connection';
import { createTemporaryDirectory } from '@test/node/temporary-directory';

import { describeFileStorageContract } from './file-storage-contract';
import { describeSqlConnectionContract } from './sql-connection-contract';

describeFileStorageContract(() => {
  const rootDirectory = createTemporaryDirectory();
  return {
    fileStorage: createNodeFileStorage(rootDirectory),

    createSourceFile(location, bytes) {
      const directory = location === 'cache' ? path.join(rootDirectory, 'cache') : createTemporaryDirectory();
      const filePath = path.join(directory, 'source.zip');
      fs.writeFileSync(filePath, bytes);
      return pathToFileURL(filePath).href;
    },
  };
});

describeSqlConnectionContract(async () => openNodeSqlConnection(':memory:'));
