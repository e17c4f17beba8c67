#!/usr/bin/env node
import { Command } from 'commander';
import { createStudioCommand } from './commands/createStudio';
import { serveCommand } from './commands/serve';
import { readConfig, sampleConfig } from './config';

const program = new Command('detailing-studio').description('The server of the Detailing Studio app');

program
  .command('serve')
  .description('Serve the API and the app')
  .option('--sample', 'serve an invented sample studio, from a directory of its own')
  .option('--host <address>', 'listen on this address')
  .action(async ({ sample, host }: { sample?: true; host?: string }) => {
    const config = sample ? sampleConfig(process.env) : readConfig(process.env);
    console.log(await serveCommand({ ...config, HOST: host ?? config.HOST }));
  });

program
  .command('create-studio')
  .description('Create a studio and its first administrator, whose password is ADMIN_PASSWORD or set by link')
  .requiredOption('--name <name>')
  .requiredOption('--timezone <zone>', 'such as Europe/Warsaw')
  .requiredOption('--currency <code>', 'such as PLN')
  .requiredOption('--country <code>', 'such as PL, for reading phone numbers')
  .requiredOption('--admin-name <name>')
  .requiredOption('--admin-email <email>')
  .action(async (options: object) => {
    console.log(
      await createStudioCommand(readConfig(process.env), {
        ...options,
        adminPassword: process.env.ADMIN_PASSWORD || undefined,
      }),
    );
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
