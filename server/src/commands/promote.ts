import { Command } from 'commander';

export const promoteCommand = new Command('promote');
