// The drivers and PINs that the simulated meter accepts.

export const JANA = { name: 'Jana Nováková', meterDriverId: 12, pin: '1234' };
export const PETR = { name: 'Petr Dvořák', meterDriverId: 7, pin: '567890' };
/** Registered on the meter, but not among the demo drivers on the phone. */
export const RELIEF_DRIVER = { name: 'Olena Kovalenko', meterDriverId: 17, pin: '1717' };

export const TEST_DRIVERS = [JANA, PETR, RELIEF_DRIVER];
