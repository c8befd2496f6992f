import { INITIAL_TABLES } from './0001-initial';
import { ACTIVITY_LEFT_OUT } from './0002-activityLeftOut';

/** Entry n takes the phone's database from `user_version` n to n + 1. A released entry never changes: add another. */
export const PHONE_MIGRATIONS: string[] = [INITIAL_TABLES, ACTIVITY_LEFT_OUT];
