// What each command does to the simulated meter. A refusal is an `AppError` with the reason.

import { AppError } from '../../src/domain/errors';
import { isSameTrip } from '../../src/domain/meterStatus';
import type { Command, CommandNamed } from '../../src/services/meter/protocol/messages';
import type { MeterSimulator } from './MeterSimulator';

/** A trip closed with the meter's key still accepts one confirmation, for its receipt. */
function confirmPayment({ core, printer }: MeterSimulator, command: CommandNamed<'closeTrip'>) {
  const trip = core.getTrip(command.trip);
  const annotations = printer.getAnnotations(trip);
  if (annotations.confirmation) throw new AppError('wrongState', 'already confirmed');
  if (trip.settlement === null) core.closeTrip(command.settlement);
  annotations.confirmation = command;
}

function checkPreconditions({ core, isInterfaceEnabled }: MeterSimulator, command: Command): void {
  const isAlwaysAllowed = command.name === 'readFirmware' || command.name === 'readApiState';
  if (!isInterfaceEnabled && !isAlwaysAllowed) throw new AppError('interfaceDisabled');
  if ('revision' in command && command.revision !== core.memory.revision) {
    throw new AppError('wrongState', `revision ${command.revision}`);
  }
  const needsCurrentTrip =
    command.name === 'pauseTrip' || command.name === 'resumeTrip' || command.name === 'stopTrip';
  if (needsCurrentTrip && !isSameTrip(command.trip, core.memory.currentTrip)) {
    throw new AppError('wrongState', `tripNo ${command.trip.tripNo}`);
  }
}

/** Returns the command's result, when it has one. */
export function executeCommand(meter: MeterSimulator, command: Command): unknown {
  const { core, printer } = meter;
  checkPreconditions(meter, command);
  switch (command.name) {
    case 'readFirmware':
      return meter.firmware;
    case 'readApiState':
      return meter.isInterfaceEnabled;
    case 'readStatus':
      return;
    case 'readTariffs':
      return core.tariffs;
    case 'readTripLog':
      return core.getLogEntryAfter(command.after);
    case 'logIn':
      return core.logIn(command.meterDriverId, command.pin);
    case 'logOut':
      return core.logOut();
    case 'startTrip':
      return core.startTrip(command.tariff);
    case 'pauseTrip':
      return core.pauseTrip();
    case 'resumeTrip':
      return core.resumeTrip();
    case 'stopTrip':
      return core.stopTrip();
    case 'closeTrip':
      return confirmPayment(meter, command);
    case 'setEndpoint':
      printer.getAnnotations(core.getTrip(command.trip))[command.kind] = command;
      return;
    case 'print':
      return printer.print(core.getTrip(command.trip), command);
  }
}
