import { describeRecipe } from './describe-recipe';
import { runLineCommand } from './run-line-command';

process.exitCode = runLineCommand('inspect:recipes', (line) => describeRecipe(JSON.parse(line)));
