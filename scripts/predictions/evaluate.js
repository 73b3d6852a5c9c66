import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { evaluateNapStart, evaluateNextAction } from './metrics.js';

// Care logs write local times as UTC.
process.env.TZ = 'UTC';

const instantSchema = z.iso.datetime().transform((instant) => new Date(instant).toISOString());
const careLogSchema = z.object({
  birthDate: z.iso.date(),
  entries: z.array(
    z.object({ type: z.string(), startAt: instantSchema, endAt: instantSchema.nullish() }),
  ),
});

function readCareLog(filePath) {
  try {
    const careLog = careLogSchema.parse(
      JSON.parse(new TextDecoder().decode(readFileSync(filePath))),
    );
    careLog.entries.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
    return careLog;
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new Error(`${filePath} is not a care log: ${detail}`);
  }
}

function readCareLogs(directory) {
  if (!directory) throw new Error('Usage: npm run predictions:evaluate -- DIRECTORY');
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`DIRECTORY ${directory} contains no .json file`);
  return fileNames.map((fileName) => [fileName, readCareLog(path.join(directory, fileName))]);
}

function printTable(title, careLogs, evaluate) {
  console.log(title);
  console.table(
    Object.fromEntries(careLogs.map(([fileName, careLog]) => [fileName, evaluate(careLog)])),
  );
}

try {
  const careLogs = readCareLogs(process.argv[2]);
  printTable('Next care action in the first six months, % correct', careLogs, evaluateNextAction);
  printTable('Daytime nap start, median absolute error in minutes', careLogs, evaluateNapStart);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
