export const MAX_FREEZE_COUNT = 2;
