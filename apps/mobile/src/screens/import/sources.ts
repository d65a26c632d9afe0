import type { ImportFormat } from '@fernday/core/import';

export type ImportSource = {
  name: string;
  examples?: string;
  exportSteps: string[];
  caveat?: string;
};

export const IMPORT_SOURCES: Record<ImportFormat, ImportSource> = {
  todoist: {
    name: 'Todoist',
    exportSteps: [
      'Open Todoist in a browser.',
      'Open Settings, then Backups.',
      'Download the newest ZIP file. There is no need to unpack it.',
    ],
    caveat:
      'If you have no backups, choose Export as CSV in each project’s menu. Todoist leaves completed tasks out of both.',
  },
  tickTick: {
    name: 'TickTick',
    exportSteps: [
      'Open TickTick in a browser.',
      'Open Settings, then Account.',
      'Choose Generate Backup to download a CSV file.',
    ],
  },
  googleTasks: {
    name: 'Google Tasks',
    exportSteps: [
      'Open takeout.google.com in a browser.',
      'Choose Deselect all, tick Tasks, and create the export.',
      'Download the ZIP file. There is no need to unpack it.',
    ],
  },
  tasksOrg: {
    name: 'Tasks.org',
    exportSteps: [
      'In Tasks.org, open Settings, then Backups.',
      'Choose Backup now.',
      'Find the newest JSON file in its backup folder.',
    ],
  },
  outlook: {
    name: 'Outlook',
    examples: 'Includes Microsoft To Do',
    exportSteps: [
      'In classic Outlook for Windows, choose File, Open & Export, then Import/Export.',
      'Choose Export to a file, then Comma Separated Values.',
      'Pick a task folder. Each Microsoft To Do list is one folder.',
    ],
    caveat: 'Outlook leaves repeats and steps out of this file.',
  },
  iCalendar: {
    name: 'iCalendar',
    examples: 'Nextcloud, Thunderbird and others',
    exportSteps: [
      'Open the menu of the list or calendar that holds your tasks.',
      'Choose Export or Download, and save it as an ICS file.',
    ],
  },
  spreadsheet: {
    name: 'Spreadsheet',
    examples: 'Any CSV file, including Fernday’s own',
    exportSteps: [
      'Put one task in each row, under a column headed Title.',
      'Add any of these columns: Due, Priority, Category, Tags, Status, Notes.',
      'Save the sheet as CSV UTF-8.',
    ],
    caveat: 'Other columns are kept in each task’s notes.',
  },
};
