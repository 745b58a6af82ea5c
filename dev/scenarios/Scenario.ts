// A named state of the app, reached from seeded data through the real screens.

import type { TFunction } from 'i18next';
import type { Database } from '../../src/database/Database';
import type { Stroke } from '../../src/domain/signature/strokes';
import type { Simulation } from '../createSimulation';
import type { createUiFakes } from '../fakes/createUiFakes';
import type { SqlJsConnection } from '../fakes/SqlJsConnection';

export interface Stage extends Simulation<SqlJsConnection> {
  database: Database;
  dependencies: Simulation['dependencies'] & ReturnType<typeof createUiFakes>;
}

/** Each action waits, in simulated time, for its target. Labels are what the user reads. */
export interface UserActions {
  wait(durationMs: number): Promise<void>;
  see(text: string): Promise<void>;
  tap(label: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  draw(label: string, strokes: Stroke[]): Promise<void>;
}

export type Player = Stage & UserActions & { t: TFunction };

export interface Scenario {
  /** Runs before the app starts. */
  seed?(stage: Stage): Promise<unknown> | void;
  /** Runs on the started app, and ends by seeing the state that the scenario is named for. */
  play(player: Player): Promise<void>;
  /** Time stands still afterwards, which holds a passing state. */
  isFrozen?: boolean;
}

export type Scenarios = Record<string, Scenario>;
