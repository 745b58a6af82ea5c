// The schema. Entry N upgrades `user_version` N to N + 1. Never edit a released entry.

export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE meters (
      id TEXT PRIMARY KEY,
      device_id TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL,
      module_type TEXT NOT NULL CHECK (module_type IN ('A', 'B')),
      firmware TEXT NOT NULL,
      api_enabled INTEGER NOT NULL CHECK (api_enabled IN (0, 1)),
      last_connected_at INTEGER NOT NULL,
      is_paired INTEGER NOT NULL CHECK (is_paired IN (0, 1)),
      log_trip_no INTEGER,
      log_started_at INTEGER
    ) STRICT`,
    'CREATE UNIQUE INDEX meters_paired ON meters (is_paired) WHERE is_paired = 1',

    `CREATE TABLE drivers (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
      meter_driver_id INTEGER NOT NULL UNIQUE CHECK (meter_driver_id BETWEEN 1 AND 9999),
      signature_path TEXT,
      signature_bitmap TEXT CHECK (length(signature_bitmap) = 8192),
      created_at INTEGER NOT NULL,
      CHECK ((signature_path IS NULL) = (signature_bitmap IS NULL))
    ) STRICT`,

    `CREATE TABLE shifts (
      id TEXT PRIMARY KEY,
      meter_id TEXT NOT NULL REFERENCES meters,
      driver_id TEXT REFERENCES drivers ON DELETE SET NULL,
      driver_name TEXT,
      meter_driver_id INTEGER NOT NULL,
      started_at INTEGER NOT NULL,
      ended_at INTEGER,
      state TEXT NOT NULL CHECK (state IN ('active', 'closed')),
      CHECK ((state = 'active') = (ended_at IS NULL)),
      UNIQUE (meter_id, started_at, meter_driver_id)
    ) STRICT`,
    "CREATE UNIQUE INDEX shifts_active ON shifts (state) WHERE state = 'active'",
    'CREATE INDEX shifts_driver ON shifts (driver_id)',

    `CREATE TABLE trips (
      id TEXT PRIMARY KEY,
      meter_id TEXT NOT NULL REFERENCES meters,
      shift_id TEXT NOT NULL REFERENCES shifts,
      meter_trip_no INTEGER NOT NULL,
      tariff INTEGER NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('occupied', 'stopped', 'paid', 'printed')),
      settlement TEXT CHECK (settlement IN ('cash', 'card', 'noCharge', 'meter')),
      start_at INTEGER NOT NULL,
      end_at INTEGER,
      pickup_lat REAL,
      pickup_lon REAL,
      pickup_street TEXT CHECK (length(pickup_street) BETWEEN 1 AND 40),
      pickup_house_no TEXT CHECK (length(pickup_house_no) <= 40),
      pickup_edited INTEGER NOT NULL DEFAULT 0,
      dest_lat REAL,
      dest_lon REAL,
      dest_street TEXT CHECK (length(dest_street) BETWEEN 1 AND 40),
      dest_house_no TEXT CHECK (length(dest_house_no) <= 40),
      dest_edited INTEGER NOT NULL DEFAULT 0,
      fare_minor INTEGER NOT NULL,
      currency TEXT NOT NULL DEFAULT 'CZK' CHECK (currency = 'CZK'),
      distance_m INTEGER NOT NULL CHECK (distance_m >= 0),
      duration_s INTEGER NOT NULL CHECK (duration_s >= 0),
      CHECK ((settlement IS NOT NULL) = (state IN ('paid', 'printed'))),
      UNIQUE (start_at, meter_trip_no, meter_id)
    ) STRICT`,
    'CREATE INDEX trips_shift ON trips (shift_id)',
    'CREATE INDEX trips_unsettled ON trips (meter_id) WHERE settlement IS NULL',

    `CREATE TABLE payments (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL REFERENCES trips,
      attempt_no INTEGER NOT NULL,
      method TEXT NOT NULL CHECK (method IN ('cash', 'bank_mpos', 'provider2')),
      amount_minor INTEGER NOT NULL CHECK (amount_minor > 0),
      status TEXT NOT NULL
        CHECK (status IN ('pending', 'approved', 'declined', 'cancelled', 'error')),
      status_source TEXT CHECK (status_source IN ('driver', 'paymentApp')),
      auth_code TEXT,
      terminal_ref TEXT,
      failure_cause TEXT,
      failure_message TEXT,
      notice TEXT,
      at INTEGER NOT NULL,
      UNIQUE (trip_id, attempt_no)
    ) STRICT`,
    "CREATE UNIQUE INDEX payments_pending ON payments (trip_id) WHERE status = 'pending'",
    'CREATE INDEX payments_notice ON payments (notice) WHERE notice IS NOT NULL',

    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      trip_id TEXT NOT NULL REFERENCES trips,
      kind TEXT NOT NULL CHECK (kind IN ('pickup', 'destination', 'payment')),
      UNIQUE (trip_id, kind)
    ) STRICT`,
  ],
];
