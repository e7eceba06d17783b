/** Usage: npm run corpus -- <directory of .watch files> [check file name]... */
import path from "node:path";
import { importDirectory } from "../node/importDirectory";
import { readCorpus, type CorpusCheck } from "./Corpus";

async function runChecks(): Promise<void> {
  const [directory, ...names] = process.argv.slice(2);
  const files = directory ? readCorpus(directory) : [];
  if (files.length === 0) throw new Error("Usage: npm run corpus -- <directory of .watch files> [check file name]...");

  const modules = await importDirectory<{ CHECKS: CorpusCheck[] }>(path.join(__dirname, "checks"), names);
  const checks = [...modules.values()].flatMap((checkModule) => checkModule.CHECKS);
  let failedCount = 0;
  for (const { name, run } of checks) {
    try {
      const figure = await run(files);
      console.log(`ok    ${name}${figure ? ` (${figure})` : ""}`);
    } catch (error) {
      failedCount++;
      console.log(`FAIL  ${name}\n`, error);
    }
  }
  console.log(`corpus: ${checks.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

void runChecks();
