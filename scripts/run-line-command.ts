import { readFileSync } from 'node:fs';

import '@test/node/register-food-tables';

/** Blank lines are kept, so that output line N describes input line N. */
function readLines(filePath: string): string[] {
  const lines = new TextDecoder().decode(readFileSync(filePath)).split(/\r?\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Prints the result of `inspectLine` as JSON for each line of the file in the only argument. Returns the exit code. */
export function runLineCommand(scriptName: string, inspectLine: (line: string) => unknown): number {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) {
    console.error(`Usage: npm run ${scriptName} -- FILE`);
    return 2;
  }
  let lineNumber = 0;
  try {
    for (const line of readLines(filePath)) {
      lineNumber++;
      console.log(JSON.stringify(inspectLine(line)));
    }
    return 0;
  } catch (error) {
    console.error(
      `Cannot read ${lineNumber === 0 ? '' : `line ${lineNumber} of `}"${filePath}": ${getErrorMessage(error)}`,
    );
    return 1;
  }
}
