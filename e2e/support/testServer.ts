import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import accounts from '../../dev/accounts.json';

export const SERVER_BINARY = path.resolve('build/wfsquad-e2e');

export function createDatabaseName() {
  return `wfsquad_e2e_${randomUUID().replaceAll('-', '')}`;
}

function buildEnvironment(databaseName: string) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///postgres');
  databaseUrl.pathname = `/${databaseName}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    HTTP_ADDR: '127.0.0.1:0',
    ASSOCIATION_TIME_ZONE: 'Australia/Sydney',
  };
}

export async function runServerCommand(databaseName: string, args: string[]) {
  const { stdout } = await promisify(execFile)(SERVER_BINARY, args, {
    env: buildEnvironment(databaseName),
  });
  return stdout;
}

/** A real server process on its own port and its own copy of the seeded database. */
export class TestServer {
  url = '';
  log = '';
  private readonly databaseName = createDatabaseName();
  private process: ChildProcess;

  async start() {
    await runServerCommand(this.databaseName, ['clone', process.env.E2E_TEMPLATE_DATABASE]);
    this.process = spawn(
      SERVER_BINARY,
      ['serve', '--preview-origin', process.env.E2E_PREVIEW_ORIGIN],
      {
        env: buildEnvironment(this.databaseName),
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    this.process.stdout.on('data', chunk => (this.log += chunk));
    this.url = `http://${await this.waitForLog(/msg=listening address=(\S+)/)}`;
  }

  async stop() {
    if (this.process.kill()) {
      await once(this.process, 'exit');
    }
    await runServerCommand(this.databaseName, ['drop']);
  }

  /** Returns the first capture group of `pattern`, once the server has logged a match. */
  async waitForLog(pattern: RegExp) {
    await expect.poll(() => this.log, { intervals: [20] }).toMatch(pattern);
    return pattern.exec(this.log)[1];
  }

  readEmailCode(email: string) {
    return this.waitForLog(new RegExp(`to=${email} .*code is (\\d{6})`));
  }

  runAdmin(...args: string[]) {
    return runServerCommand(this.databaseName, ['admin', ...args]);
  }

  runSql(sql: string) {
    return promisify(execFile)('psql', [
      buildEnvironment(this.databaseName).DATABASE_URL,
      '--command',
      sql,
    ]);
  }

  async importFixtures(gradeName: string, csv: string) {
    const file = test.info().outputPath('fixtures.csv');
    await writeFile(file, csv);
    const [{ season }] = await this.getJson('/grades');
    await this.runAdmin(
      'fixtures',
      'import',
      file,
      '--season',
      `${season}`,
      '--grade',
      gradeName,
      '--overwrite',
    );
  }

  async getJson(route: string) {
    return (await fetch(this.url + route)).json();
  }

  async logIn(role: keyof typeof accounts) {
    const response = await fetch(`${this.url}/auth/login`, {
      method: 'POST',
      body: JSON.stringify(accounts[role]),
    });
    return response.json();
  }

  /** Returns the Over 60s fixture of a squad in a round. Round 8 is today's. */
  async findFixture(round: number, squadName = 'Bayside Strollers') {
    const grade = (await this.getJson('/grades')).find(({ name }) => name === 'Over 60s');
    return (await this.getJson(`/fixtures?gradeId=${grade.id}`)).find(
      fixture =>
        fixture.round === round &&
        [fixture.homeSquad.name, fixture.awaySquad.name].includes(squadName),
    );
  }
}
