// Checks the invariants that must hold at every moment of a shift, against the meter's own history.

import { isDeepStrictEqual } from 'node:util';
import type { ReceivedCommand } from '../../../dev/simulator/MeterSimulator';
import { isSameTrip, type MeterStatus, type TripKey } from '../../../src/domain/meterStatus';
import type { AppProcess } from './AppProcess';
import type { SimulatedDriver } from './SimulatedDriver';
import type { SimulatedTaxi } from './SimulatedTaxi';

type MeterSummary = Pick<MeterStatus, 'state' | 'session' | 'currentTrip'>;

const CONTROL_COMMANDS = ['logIn', 'logOut', 'startTrip', 'pauseTrip', 'resumeTrip', 'stopTrip'];
/** Without a change to send, no exchange is repeated this often within `REPEAT_WINDOW_MS`. */
const MAX_REPEAT_COUNT = 12;
const REPEAT_WINDOW_MS = 5_000;

function summarize({ state, session, currentTrip }: MeterSummary) {
  return [state, session, currentTrip?.tripNo, currentTrip?.startedAt, currentTrip?.endedAt];
}

export class ShiftMonitor {
  private readonly summariesByRevision = new Map<number, MeterSummary>();
  private readonly recentCommands: { time: number; json: string }[] = [];
  /** Papers for which the driver tapped no Print. A card approval accounts for one. */
  readonly automaticPrints: TripKey[] = [];

  constructor(
    private readonly taxi: SimulatedTaxi,
    private readonly driver: SimulatedDriver,
  ) {
    const { core } = taxi.meter;
    const recordSummary = () =>
      this.summariesByRevision.set(core.memory.revision, { ...core.memory });
    recordSummary();
    core.onChange(recordSummary);
    taxi.meter.onCommand(received => this.checkCommand(received));
    taxi.onLaunch(app => this.watchStores(app));
  }

  private watchStores({ fence, stores }: AppProcess): void {
    let shownRevision = 0;
    stores.meter.subscribe(({ status }, previous) => {
      if (!fence.isAlive || !status || status === previous.status) return;
      if (status.revision < shownRevision) this.taxi.report('4: an older status replaced a newer');
      shownRevision = status.revision;
      this.checkStatus(status);
    });
    stores.session.subscribe(({ shift }) => {
      if (!fence.isAlive || !shift) return;
      const { meterDriverId, startedAt } = shift;
      const isConfirmed = [...this.summariesByRevision.values()].some(({ session }) =>
        isDeepStrictEqual(session, { meterDriverId, startedAt }),
      );
      if (!isConfirmed) this.taxi.report(`4: shift ${shift.id} is no login of the meter`);
    });
    stores.print.subscribe(({ job }) => {
      if (fence.isAlive && job?.phase === 'failed' && job.errorCode === 'unexpected') {
        this.taxi.report('5: printing failed without a message for the driver');
      }
    });
  }

  private checkStatus(status: MeterStatus): void {
    const summary = this.summariesByRevision.get(status.revision);
    if (!summary || !isDeepStrictEqual(summarize(status), summarize(summary))) {
      return this.taxi.report(`4: the meter never had the status ${JSON.stringify(status)}`);
    }
    const shownTrip = status.currentTrip;
    if (shownTrip && shownTrip.distanceM > this.taxi.meter.core.getTrip(shownTrip).distanceM) {
      this.taxi.report(`4: the figures of trip ${shownTrip.tripNo} are ahead of the meter`);
    }
  }

  private checkCommand({ command, outcome }: ReceivedCommand): void {
    if (['setEndpoint', 'closeTrip', 'readTripLog'].includes(command.name)) {
      this.checkRepeatRate(JSON.stringify(command));
    }
    if (outcome !== 'executed') return;
    const trip = 'trip' in command ? command.trip : null;
    const isNoCharge = command.name === 'closeTrip' && command.settlement === 'noCharge';
    if (command.name === 'print') {
      if (!this.takeRequest(command.document, trip)) this.automaticPrints.push(command.trip);
    } else if (CONTROL_COMMANDS.includes(command.name) || isNoCharge) {
      if (this.takeRequest(command.name, trip)) return;
      this.taxi.report(`3: the meter ran ${JSON.stringify(command)} without a request of its own`);
    }
  }

  private checkRepeatRate(json: string): void {
    const time = this.taxi.clock.getMonotonicTime();
    const { recentCommands } = this;
    recentCommands.push({ time, json });
    while (recentCommands[0]!.time < time - REPEAT_WINDOW_MS) recentCommands.shift();
    if (recentCommands.filter(entry => entry.json === json).length === MAX_REPEAT_COUNT + 1) {
      this.taxi.report(`6: a retry loop without a pause sends ${json}`);
    }
  }

  /** Each request accounts for one execution. */
  private takeRequest(name: string, trip: TripKey | null): boolean {
    const { openRequests } = this.driver;
    const index = openRequests.findIndex(
      request => request.name === name && (trip === null || isSameTrip(request.trip, trip)),
    );
    if (index >= 0) openRequests.splice(index, 1);
    return index >= 0;
  }
}
