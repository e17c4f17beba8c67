import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../config';
import { scratchSettings } from '../testing/scratch';
import { openDatabase } from './open';

// The fsync is supplied through PGlite's internals, so an upgrade could drop it without any error.
test('the embedded database reaches the disk before each commit returns', async () => {
  const { env, remove } = await scratchSettings({ embedded: true });
  const { pool, close } = await openDatabase(readConfig(env));
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(async () => {
    fsync.mockRestore();
    await close();
    await remove();
  });

  await pool.query('create table probe (n int)');
  for (let n = 0; n < 20; n++) {
    fsync.mockClear();
    await pool.query('insert into probe values ($1)', [n]);
    expect(fsync).toHaveBeenCalled();
  }
});
