export const VERSION_1_SQL = `
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  make TEXT,
  model TEXT,
  year INTEGER CHECK (year >= 1900),
  plate TEXT,
  vin TEXT,
  fuelUnit TEXT NOT NULL CHECK (fuelUnit IN ('gal', 'L', 'kWh')),
  distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('mi', 'km')),
  startOdometer REAL NOT NULL CHECK (startOdometer >= 0),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE fuelEntries (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  odometer REAL NOT NULL CHECK (odometer >= 0),
  volume REAL NOT NULL CHECK (volume > 0),
  pricePerUnit REAL CHECK (pricePerUnit >= 0),
  totalCostHundredths INTEGER NOT NULL CHECK (totalCostHundredths >= 0),
  calculatedAmount TEXT CHECK (calculatedAmount IN ('volume', 'pricePerUnit', 'totalCost')),
  fullTank INTEGER NOT NULL CHECK (fullTank IN (0, 1)),
  missedPrevious INTEGER NOT NULL CHECK (missedPrevious IN (0, 1)),
  note TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX fuelEntriesByDate ON fuelEntries (vehicleId, date, odometer, createdAt);
CREATE INDEX fuelEntriesByOdometer ON fuelEntries (vehicleId, odometer);
CREATE INDEX fuelEntriesByCreatedAt ON fuelEntries (createdAt);

CREATE TABLE serviceEntries (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  odometer REAL CHECK (odometer >= 0),
  types TEXT NOT NULL CHECK (json_array_length(types) > 0),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  costHundredths INTEGER NOT NULL CHECK (costHundredths >= 0),
  shop TEXT,
  notes TEXT CHECK (length(notes) <= 2000),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX serviceEntriesByDate ON serviceEntries (vehicleId, date, odometer, createdAt);
CREATE INDEX serviceEntriesByOdometer ON serviceEntries (vehicleId, odometer);
CREATE INDEX serviceEntriesByCreatedAt ON serviceEntries (createdAt);

CREATE TABLE odometerEntries (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  odometer REAL NOT NULL CHECK (odometer >= 0),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX odometerEntriesByOdometer ON odometerEntries (vehicleId, odometer);
CREATE INDEX odometerEntriesByCreatedAt ON odometerEntries (createdAt);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  type TEXT NOT NULL,
  intervalDistance REAL CHECK (intervalDistance > 0),
  lastDoneOdometer REAL CHECK (lastDoneOdometer >= 0),
  intervalMonths INTEGER CHECK (intervalMonths > 0),
  lastDoneDate TEXT CHECK (lastDoneDate IS date(lastDoneDate)),
  linkedServiceId TEXT REFERENCES serviceEntries (id) ON DELETE SET NULL,
  CHECK (intervalDistance IS NOT NULL OR intervalMonths IS NOT NULL),
  CHECK (intervalDistance IS NULL OR lastDoneOdometer IS NOT NULL),
  CHECK (intervalMonths IS NULL OR lastDoneDate IS NOT NULL)
) STRICT;
CREATE INDEX remindersByVehicle ON reminders (vehicleId);
CREATE INDEX remindersByService ON reminders (linkedServiceId);

-- The generated columns give each ownerType a foreign key, so a photo row cannot outlive its owner.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  ownerType TEXT NOT NULL CHECK (ownerType IN ('vehicle', 'fuel', 'service')),
  ownerId TEXT NOT NULL,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  createdAt TEXT NOT NULL,
  ownerVehicleId TEXT AS (iif(ownerType = 'vehicle', ownerId, NULL)) STORED
    REFERENCES vehicles (id) ON DELETE CASCADE,
  ownerFuelEntryId TEXT AS (iif(ownerType = 'fuel', ownerId, NULL)) STORED
    REFERENCES fuelEntries (id) ON DELETE CASCADE,
  ownerServiceEntryId TEXT AS (iif(ownerType = 'service', ownerId, NULL)) STORED
    REFERENCES serviceEntries (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX photosByOwner ON photos (ownerId);
CREATE INDEX photosByVehicle ON photos (ownerVehicleId);
CREATE INDEX photosByFuelEntry ON photos (ownerFuelEntryId);
CREATE INDEX photosByServiceEntry ON photos (ownerServiceEntryId);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  economyDisplay TEXT NOT NULL,
  currencySymbol TEXT NOT NULL CHECK (length(currencySymbol) <= 3),
  dueSoonDistance REAL NOT NULL CHECK (dueSoonDistance >= 0)
) STRICT;

-- State of this installation that no backup includes, such as the form draft.
CREATE TABLE localState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;
`;
