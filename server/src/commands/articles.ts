import { Command } from 'commander';

export const articlesCommand = new Command('articles');
