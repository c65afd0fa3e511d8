export const MAX_PROFILE_COUNT = 100;
export const MAX_AIRCRAFT_NAME_LENGTH = 40;
export const MAX_REGISTRATION_LENGTH = 12;
export const MIN_CYLINDER_COUNT = 1;
export const MAX_CYLINDER_COUNT = 8;
export const MAX_SPEED_KT = 300;

export const MIN_REDLINE_RPM = 1000;
export const MAX_REDLINE_RPM = 10_000;
export const MAX_OIL_PRESSURE_PSI = 200;
export const MIN_OIL_TEMPERATURE_C = -40;
export const MAX_OIL_TEMPERATURE_C = 200;
export const MAX_COOLANT_TEMPERATURE_C = 200;
export const MAX_CHT_C = 350;
export const MAX_EGT_C = 1100;

export const MIN_TANK_COUNT = 1;
export const MAX_TANK_COUNT = 4;
export const MAX_TANK_NAME_LENGTH = 12;
export const MAX_TANK_CAPACITY_L = 1000;
