import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashPassword, setPassword } from '../auth/passwords';
import type { Services } from '../services';
import { createStudio } from '../studios/createStudio';
import { insertUser } from '../users/accounts';
import { furnishSample } from './furnish';

const ADMIN = 'owner@example.com';
const EMPLOYEE = 'employee@example.com';
const randomPassword = (): string => randomBytes(6).toString('hex');

/** Makes the sample studio on first use, and returns the lines that tell how to sign in to it. */
export async function ensureSample(services: Services): Promise<string[]> {
  const file = join(services.config.DATA_DIR, 'passwords.txt');
  if (!existsSync(file)) await writeFile(file, `${randomPassword()} ${randomPassword()}`, { mode: 0o600 });
  const [adminPassword = '', employeePassword = ''] = (await readFile(file, 'utf8')).split(' ');

  if (!(await services.db.acrossStudios((tx) => tx.selectFrom('studios').select('id').executeTakeFirst()))) {
    const employeeHash = await hashPassword(employeePassword);
    const profile = { name: 'Sample Studio', timezone: 'Europe/Warsaw', currency: 'PLN', country: 'PL' };
    await createStudio(
      services,
      { ...profile, adminName: 'Sample Owner', adminEmail: ADMIN, adminPassword },
      async (scope) => {
        const employee = await insertUser(scope.tx, {
          name: 'Sample Employee',
          email: EMPLOYEE,
          role: 'employee',
        });
        await setPassword(scope.tx, employee.id, employeeHash);
        await furnishSample(scope);
      },
    );
  }
  return [
    'A sample studio with invented data. Sign in as:',
    `  Administrator  ${ADMIN}  ${adminPassword}`,
    `  Employee       ${EMPLOYEE}  ${employeePassword}`,
  ];
}
